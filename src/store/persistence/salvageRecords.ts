import { type StoredRecord, storedRecordSchema } from '../records/storedRecord';

/** `type` is the first field of every stored record. */
const RECORD_START_PATTERN = /\{"type":/g;

/** Returns the JSON object that begins at `startIndex`, or the rest of `text` if it never closes. */
function sliceObject(text: string, startIndex: number): string {
  let depth = 0;
  let isInString = false;
  for (let index = startIndex; index < text.length; index += 1) {
    const character = text[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && character === '{') depth += 1;
    else if (!isInString && character === '}') depth -= 1;
    if (depth === 0) return text.slice(startIndex, index + 1);
  }
  return text.slice(startIndex);
}

/** Returns the records that are intact in the text of a corrupt chunk. */
export function salvageRecords(text: string): StoredRecord[] {
  return [...text.matchAll(RECORD_START_PATTERN)].flatMap(({ index }) => {
    try {
      return storedRecordSchema.parse(JSON.parse(sliceObject(text, index)));
    } catch {
      return [];
    }
  });
}
