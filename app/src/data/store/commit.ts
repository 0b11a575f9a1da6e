import type { BulkWriteRow, RxDocumentData } from 'rxdb/plugins/core';
import type { CollectionName, Envelope, Stored } from './collections';
import type { Changes } from './draft';
import type { Store } from './store';

type Row = BulkWriteRow<Envelope>;

async function rowsOf({ collections }: Store, name: CollectionName, records: Map<string, unknown>) {
  const stored = await collections[name].storageInstance.findDocumentsById([...records.keys()], true);
  const byId = new Map<string, RxDocumentData<Envelope>>(stored.map((document) => [document.id, document]));
  return [...records].flatMap(([id, record]): Row[] => {
    const previous = byId.get(id);
    if (!record && !previous?.record) return [];
    // RxDB fills in the revision and the write time.
    return [
      {
        previous,
        document: { id, record, _deleted: !record, _attachments: {}, _rev: '', _meta: { lwt: 1 } },
      },
    ];
  });
}

const photoOf = (envelope?: Envelope) => (envelope?.record as { photoPath?: string } | undefined)?.photoPath;

function releasedPhotos(rows: Row[], today: string) {
  const paths = rows.flatMap(({ previous, document }) =>
    photoOf(previous) === photoOf(document) ? [] : (photoOf(previous) ?? []),
  );
  return new Map<string, Stored['released']>(paths.map((path) => [path, { path, on: today }]));
}

/** Stores all of the changes or none, with a note of each photo that they let go of. */
export async function commit(store: Store, changes: Changes, today: string) {
  const writes = new Map<CollectionName, Row[]>();
  for (const [name, records] of changes) writes.set(name, await rowsOf(store, name, records));

  const released = releasedPhotos([...writes.values()].flat(), today);
  if (released.size > 0) writes.set('released', await rowsOf(store, 'released', released));

  await store.storage.together(
    [...writes]
      .filter(([, rows]) => rows.length > 0)
      .map(
        ([name, rows]) =>
          () =>
            store.collections[name].storageInstance.bulkWrite(rows, 'diary'),
      ),
  );
}
