import { mediaUriSchema } from '../domain';
import type { FileStore } from './backends';
import type { Database } from './database';
import { writeFile } from './files';
import type { MediaRepository } from './repositories';

export const MAX_MEDIA_BYTES = 20_000_000;

export function createMediaRepository(database: Database, files: FileStore, generateId: () => string): MediaRepository {
  const hasMedia = (mediaUri: string): Promise<boolean> => files.hasFile('media', mediaUriSchema.parse(mediaUri));
  return {
    async add(bytes, extension) {
      if (bytes.length > MAX_MEDIA_BYTES) {
        throw new RangeError(`bytes.length = ${bytes.length} exceeds MAX_MEDIA_BYTES = ${MAX_MEDIA_BYTES}`);
      }
      const mediaUri = `${generateId()}.${extension}`;
      await database.runExclusive(async (builder) => {
        // The row precedes the file, so that a later process collects a file that was never saved.
        await builder
          .insertInto('unreferenced_media')
          .values({ media_uri: mediaUri, process_id: database.processId })
          .execute();
        await writeFile(files, 'media', mediaUri, bytes);
      });
      return mediaUri;
    },
    readBytes: async (mediaUri) => ((await hasMedia(mediaUri)) ? files.readFile('media', mediaUri) : null),
    resolveUri: async (mediaUri) => ((await hasMedia(mediaUri)) ? files.getFileUri('media', mediaUri) : null),
  };
}
