import type { Machine, Report, Settings } from '../domain';
import type { FileStore } from './backends';
import { deleteFileIfPresent } from './files';
import { type QueryBuilder, selectValues, upsertRows } from './kysely';

function omitNulls(mediaUris: (string | null)[]): string[] {
  return mediaUris.filter((mediaUri) => mediaUri !== null);
}

export function listMachineMedia(machine: Machine): string[] {
  return omitNulls([machine.photoUri]);
}

export function listReportMedia(report: Report): string[] {
  return omitNulls([report.pictureUri, report.snapshot.company.logoUri]);
}

export function listSettingsMedia(settings: Settings): string[] {
  return omitNulls([settings.company.logoUri]);
}

export async function replaceMediaReferences(
  builder: QueryBuilder,
  owners: readonly { id: string; mediaUris: readonly string[] }[],
): Promise<void> {
  const ownerIds = owners.map((owner) => owner.id);
  await builder.deleteFrom('media_references').where('owner_id', 'in', selectValues(ownerIds)).execute();
  const rows = owners.flatMap(({ id, mediaUris }) =>
    mediaUris.map((mediaUri) => ({ owner_id: id, media_uri: mediaUri })),
  );
  await upsertRows(builder, 'media_references', rows);
}

/** Deletes the unreferenced files, except those that `processId` added and has yet to save. */
export async function collectMedia(builder: QueryBuilder, files: FileStore, processId: string): Promise<void> {
  const rows = await builder
    .selectFrom('unreferenced_media')
    .select('media_uri')
    .where('process_id', 'is not', processId)
    .execute();
  if (rows.length === 0) return;
  const mediaUris = rows.map((row) => row.media_uri);
  for (const mediaUri of mediaUris) await deleteFileIfPresent(files, 'media', mediaUri);
  await builder.deleteFrom('unreferenced_media').where('media_uri', 'in', selectValues(mediaUris)).execute();
}
