import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";

/** Expo puts a content hash in every file name under these folders. */
export const HASHED_FILE = /^\/(_expo\/static|assets)\//;

/** Serves the app's web export. Any other page address gets index.html, for the app to route. */
export function createWebApp(root: string): Hono {
  const files = serveStatic({ root, precompressed: true, allowPercentInPath: true });
  const page = serveStatic({ root, path: "index.html" });
  return new Hono()
    .use(
      secureHeaders({
        // The proxy in front provides HTTPS, so it also sets this header.
        strictTransportSecurity: false,
        xFrameOptions: "DENY",
        contentSecurityPolicy: {
          defaultSrc: ["'self'"],
          // React Native for Web writes its styles into the page.
          styleSrc: ["'self'", "'unsafe-inline'"],
          // A photo that the user chooses is shown from a blob: address.
          imgSrc: ["'self'", "data:", "blob:"],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
          frameAncestors: ["'none'"],
        },
      }),
    )
    .use(async (c, next) => {
      await next();
      const lasting = c.res.ok && HASHED_FILE.test(c.req.path);
      c.header("Cache-Control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
    })
    .get("*", files, (c, next) => (HASHED_FILE.test(c.req.path) ? next() : page(c, next)));
}
