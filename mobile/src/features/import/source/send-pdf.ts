import type { Leaflet } from "@garbage/leaflet";

import { isApiError } from "@/lib/api/request";
import { uploading } from "@/lib/api/upload";
import type { Device } from "@/lib/store/device";

import { pagesOf } from "../pages/pages";
import type { Reading, Refusal } from "./reading";

export type Sending = {
  signal: AbortSignal;
  /** From 0 to 1. At 1 the server has the file, and is reading it. */
  onProgress: (share: number) => void;
};

const TOO_LARGE = 413;

const BY_CODE: Record<string, Refusal["refusal"]> = {
  pdf_too_large: "pdf_too_large",
  pdf_too_many_pages: "pdf_too_many_pages",
  pdf_damaged: "pdf_damaged",
  pdf_locked: "pdf_locked",
  pdf_too_complex: "pdf_too_complex",
  pdf_too_slow: "pdf_too_complex",
  pdf_busy: "pdf_busy",
  pdf_cancelled: "pdf_cancelled",
  rate_limited: "pdf_too_often",
  not_member: "not_member",
  // A server of release 0.2.0 has no such route.
  not_found: "pdf_old_server",
  too_large: "pdf_old_server",
};

/** Sends a PDF to the household's server, which reads it and draws its pages. */
export async function sendPdf(
  device: Device,
  bytes: Uint8Array<ArrayBuffer>,
  { signal, onProgress }: Sending,
): Promise<Reading | Refusal> {
  const id = device.state.account?.household?.id ?? "";
  let status: number | undefined;
  onProgress(0);
  try {
    const { leaflet, pages } = await device.call(async (api) => {
      const reply = await api.POST("/households/{id}/leaflets", {
        params: { path: { id } },
        headers: { "Content-Type": "application/pdf" },
        // `uploading` sends the bytes in its place.
        body: "",
        fetch: uploading(bytes, onProgress),
      });
      status = reply.response.status;
      return reply;
    }, signal);
    return { form: "pdf", districts: (leaflet as Leaflet).districts, pages: pagesOf(pages) };
  } catch (error) {
    if (isApiError(error)) return { refusal: BY_CODE[error.code] ?? "pdf_failed" };
    if (status === undefined) return { refusal: "pdf_offline" };
    // A proxy in front of the server has a limit of its own, and no codes.
    return { refusal: status === TOO_LARGE ? "pdf_over_proxy_limit" : "pdf_failed" };
  }
}
