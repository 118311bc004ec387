import { fromByteArray } from 'base64-js';

import type { Report } from '../domain';
import { commonText } from '../i18n/common';
import { pdfText } from '../i18n/reportPdf';
import type { MediaRepository } from '../storage/repositories';
import { buildFileName } from './fileName';
import { renderReportHtml } from './pdf/reportHtml';
import { formatFileTimestamp } from './reportDates';

type MediaReader = Pick<MediaRepository, 'readBytes'>;

/** iOS prints no image from a file URI. Returns null when there is no image or its file is missing. */
async function readDataUri(media: MediaReader, mediaUri: string | null): Promise<string | null> {
  const bytes = mediaUri && (await media.readBytes(mediaUri));
  if (!bytes) return null;
  return `data:image/${mediaUri.endsWith('.png') ? 'png' : 'jpeg'};base64,${fromByteArray(bytes)}`;
}

/** "Alignment report - Feed pump 2 - 2027-01-07 1405.pdf". */
export function buildReportFileName({ createdAt, snapshot }: Report): string {
  const prefix = snapshot.session.demo ? `${commonText.demo} ${pdfText.fileNamePrefix}` : pdfText.fileNamePrefix;
  const timestamp = formatFileTimestamp(createdAt, snapshot.utcOffsetMinutes);
  return buildFileName([prefix, snapshot.machine.name, timestamp], 'pdf');
}

/** Returns the document for `PdfRenderer`. It depends on nothing but `report` and its images. */
export async function buildReportHtml(report: Report, media: MediaReader): Promise<string> {
  return renderReportHtml(report, {
    picture: await readDataUri(media, report.pictureUri),
    logo: await readDataUri(media, report.snapshot.company.logoUri),
  });
}
