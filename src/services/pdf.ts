export type PdfDocument = { fileName: string; html: string };

/** The page margin in points. Android reads it from the HTML's `@page` rule, iOS from an option. */
export const PDF_MARGIN_PT = 40;

export type Pdf = {
  /** Renders `html` on A4 pages and opens the share sheet. Rejects if either step fails. */
  share(document: PdfDocument): Promise<void>;
};
