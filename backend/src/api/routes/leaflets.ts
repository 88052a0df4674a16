import type { IncomingMessage } from "node:http";
import { addAbortSignal } from "node:stream";

import { PDF_LIMITS } from "@garbage/leaflet";
import { createRoute, z } from "@hono/zod-openapi";

import { type PdfReader, pagePictureSchema } from "../../services/pdf-reader";
import { ServiceError } from "../../services/service-error";
import type { Guards } from "../guards";
import { type Api, replies } from "../route-parts";
import { idParams } from "../schemas";

async function receiveFile(request: IncomingMessage, signal: AbortSignal): Promise<Buffer> {
  const isTooLarge = Number(request.headers["content-length"]) > PDF_LIMITS.bytes;
  if (isTooLarge) throw new ServiceError("pdf_too_large");
  const chunks: Buffer[] = [];
  let length = 0;
  // Leaving the loop must not close the connection, or the refusal would not arrive.
  for await (const chunk of addAbortSignal(signal, request).iterator({ destroyOnReturn: false })) {
    length += chunk.length;
    if (length > PDF_LIMITS.bytes) throw new ServiceError("pdf_too_large");
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function addLeafletRoute(api: Api, reader: PdfReader, { signedIn, limiters }: Guards): void {
  const route = createRoute({
    security: signedIn.security,
    method: "post",
    path: "/households/{id}/leaflets",
    summary: "Read a town's PDF, and draw its pages. Nothing is stored",
    request: {
      params: idParams,
      body: {
        required: true,
        content: { "application/pdf": { schema: { type: "string", format: "binary" } } },
      },
    },
    responses: replies(
      z.object({
        leaflet: z.unknown().meta({ description: "The `Leaflet` of packages/leaflet" }),
        pages: z.array(pagePictureSchema),
      }),
    ),
  });
  // Not `api.openapi`, which serialises the reply itself. This reply is JSON text already.
  api.openAPIRegistry.registerPath(route);
  api.post(route.getRoutingPath(), signedIn.middleware, async (c) => {
    const { userId } = c.get("caller");
    await limiters.pdfs.consume(userId);
    const reply = await reader.read(userId, c.req.param("id"), {
      receive: (signal) => receiveFile(c.env.incoming, signal),
      signal: c.req.raw.signal,
    });
    return c.body(reply, 200, { "Content-Type": "application/json" });
  });
}
