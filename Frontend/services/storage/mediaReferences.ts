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

/** The distinct `mediaUris` that nothing on the device refers to. */
export async function selectUnreferencedMedia(builder: QueryBuilder, mediaUris: readonly string[]): Promise<string[]> {
  const unreferencedUris = new Set(mediaUris);
  const rows = await builder
    .selectFrom('media_references')
    .select('media_uri')
    .distinct()
    .where('media_uri', 'in', selectValues([...unreferencedUris]))
    .execute();
  for (const row of rows) unreferencedUris.delete(row.media_uri);
  return [...unreferencedUris];
}

/** Lists files for deletion after the next transaction, unless that transaction or an earlier one refers to them. */
export async function markMediaForCollection(builder: QueryBuilder, mediaUris: readonly string[]): Promise<void> {
  const unreferencedUris = await selectUnreferencedMedia(builder, mediaUris);
  const rows = unreferencedUris.map((mediaUri) => ({ media_uri: mediaUri, process_id: null }));
  await upsertRows(builder, 'unreferenced_media', rows);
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
