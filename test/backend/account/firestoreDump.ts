import type { Firestore } from 'firebase-admin/firestore';

/** A document in the format of Firestore's REST API. `name` ends with its path. */
export interface DumpedDocument {
  name: string;
  fields?: object;
}

async function callEmulator(firestore: Firestore, method: string, body: object): Promise<unknown> {
  // The SDK has this getter but does not declare it.
  const { projectId } = firestore as Firestore & { projectId: string };
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${database}/documents:${method}`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) throw new Error(`${method} failed with ${await response.text()}`);
  return response.json();
}

/** Reads every document of every collection, at any depth, with or without a parent document. */
export async function dumpFirestore(firestore: Firestore): Promise<DumpedDocument[]> {
  const structuredQuery = { from: [{ allDescendants: true }] };
  const results = await callEmulator(firestore, 'runQuery', { structuredQuery });
  return (results as { document?: DumpedDocument }[]).flatMap(({ document }) =>
    document ? { name: document.name, fields: document.fields } : [],
  );
}

/** Returns the database from the state `current` to the state `original`. */
export async function restoreFirestore(
  firestore: Firestore,
  current: DumpedDocument[],
  original: DumpedDocument[],
): Promise<void> {
  const originalNames = new Set(original.map(({ name }) => name));
  const currentTexts = new Set(current.map((document) => JSON.stringify(document)));
  const writes = [
    ...current.filter(({ name }) => !originalNames.has(name)).map(({ name }) => ({ delete: name })),
    ...original
      .filter((document) => !currentTexts.has(JSON.stringify(document)))
      .map((document) => ({ update: document })),
  ];
  if (writes.length > 0) await callEmulator(firestore, 'commit', { writes });
}

/** Returns the names of the documents whose path or content includes one of `texts`. */
export function findDocuments(documents: DumpedDocument[], texts: string[]): string[] {
  return documents
    .filter((document) => texts.some((text) => JSON.stringify(document).includes(text)))
    .map(({ name }) => name);
}
