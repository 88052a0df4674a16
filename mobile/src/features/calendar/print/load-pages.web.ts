import type { pagesHtml } from "./pages";

/** Few people print, so a browser fetches that code only when they do. */
export const loadPages = async (): Promise<typeof pagesHtml> => (await import("./pages")).pagesHtml;
