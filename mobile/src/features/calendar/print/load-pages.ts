import { pagesHtml } from "./pages";

/** A phone has all its code already. */
export const loadPages = async (): Promise<typeof pagesHtml> => pagesHtml;
