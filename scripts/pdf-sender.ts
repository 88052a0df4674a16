import assert from "node:assert/strict";

import type { Leaflet } from "@garbage/leaflet";

import type { PagePicture } from "../backend/src/services/pdf-reader";
import { clientOf } from "../backend/test/client";

type SendPdf = (file: Buffer<ArrayBuffer>) => Promise<{ leaflet: Leaflet; pages: PagePicture[] }>;

/** Starts a household on the server. The function that it returns posts PDFs as its owner. */
export async function newPdfSender(url: string): Promise<SendPdf> {
  const { householdId, token } = await clientOf(() => url).newOwner();
  return async (file) => {
    const response = await fetch(`${url}/api/v1/households/${householdId}/leaflets`, {
      method: "POST",
      headers: { authorization: `Bearer ${token}`, "content-type": "application/pdf" },
      body: file,
    });
    assert.equal(response.status, 200);
    return response.json();
  };
}
