import { z } from 'zod';

export const PDF_ENDPOINT_PATH = '/dev/pdf';
export const MAX_PDF_REQUEST_BYTES = 16 * 1024 * 1024;

const paperLengthSchema = z.int().min(72).max(2000);

export const pdfRequestSchema = z.object({
  html: z.string(),
  paperSize: z.object({ width: paperLengthSchema, height: paperLengthSchema }),
});
export type PdfRequest = z.infer<typeof pdfRequestSchema>;
