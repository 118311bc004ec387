import type { Database } from './database';
import { type QueryBuilder, upsertRows } from './kysely';
import { replaceMediaReferences } from './mediaReferences';
import type { DraftKey, DraftRepository } from './repositories';

function getDraftId({ kind, ownerId }: DraftKey): string {
  return `draft:${kind}:${ownerId ?? ''}`;
}

async function hasOwner(builder: QueryBuilder, ownerId: string): Promise<boolean> {
  const owners = await builder
    .selectFrom('machines')
    .select('id')
    .where('id', '=', ownerId)
    .unionAll(builder.selectFrom('sessions').select('id').where('id', '=', ownerId))
    .unionAll(builder.selectFrom('reports').select('id').where('id', '=', ownerId))
    .unionAll(builder.selectFrom('reports').select('id').where('session_id', '=', ownerId))
    .execute();
  return owners.length > 0;
}

export function createDraftRepository(database: Database): DraftRepository {
  return {
    async read(key, schema) {
      const row = await database.runExclusive((builder) =>
        builder.selectFrom('drafts').select('record').where('id', '=', getDraftId(key)).executeTakeFirst(),
      );
      return row ? (schema.safeParse(JSON.parse(row.record)).data ?? null) : null;
    },
    write: (key, draft, mediaUris = []) =>
      database.runTransaction([], async (builder) => {
        // An autosave can arrive after its owner was deleted.
        if (key.ownerId !== null && !(await hasOwner(builder, key.ownerId))) return;
        const id = getDraftId(key);
        await upsertRows(builder, 'drafts', [{ id, owner_id: key.ownerId, record: JSON.stringify(draft) }]);
        await replaceMediaReferences(builder, [{ id, mediaUris }]);
      }),
    async remove(key) {
      await database.runTransaction([], (builder) =>
        builder.deleteFrom('drafts').where('id', '=', getDraftId(key)).execute(),
      );
    },
  };
}
