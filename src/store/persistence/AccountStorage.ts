import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { FORMAT_VERSION, MANIFEST_KEY } from './storageFormat';

const ACCOUNTS_KEY_PREFIX = 'accounts/';

const versionedValueSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  value: z.unknown().optional(),
});

interface ReadOptions<Value> {
  /** Returns the value that is stored and returned instead of the unreadable `text`. */
  salvageValue?: (text: string) => Value;
  /** Awaited after an unreadable value is copied to quarantine and before it is replaced. */
  onUnreadable?: () => Promise<void>;
}

/** Returns `null` when `text` is not JSON, has another format version or fails `schema`. */
function parseStoredValue<Value>(text: string, schema: z.ZodType<Value>): { value?: Value } | null {
  try {
    const { value } = versionedValueSchema.parse(JSON.parse(text));
    return { value: schema.optional().parse(value) };
  } catch {
    return null;
  }
}

export async function listStoredAccountIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ACCOUNTS_KEY_PREFIX));
  return [...new Set(keys.flatMap((key) => key.split('/')[1] ?? []))];
}

/** Reads and writes the versioned, validated values of one account. */
export class AccountStorage {
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    accountId: string,
  ) {
    this.keyPrefix = `${ACCOUNTS_KEY_PREFIX}${accountId}/`;
  }

  /** Returns `undefined` when `key` has no value. */
  async read<Value>(
    key: string,
    schema: z.ZodType<Value>,
    { salvageValue, onUnreadable }: ReadOptions<Value> = {},
  ): Promise<Value | undefined> {
    const text = await this.storage.getItem(this.keyPrefix + key);
    if (text === null) return undefined;
    const parsed = parseStoredValue(text, schema);
    if (parsed) return parsed.value;
    await this.writeText(`quarantine/${key}/${createUuid()}`, text);
    await onUnreadable?.();
    const replacement = salvageValue?.(text);
    await this.write(key, replacement);
    return replacement;
  }

  /** Returns whether the JSON of `key` contains one of `texts`, without parsing it. */
  async containsAnyText(key: string, texts: readonly string[]): Promise<boolean> {
    const json = await this.storage.getItem(this.keyPrefix + key);
    return texts.some((text) => json?.includes(text));
  }

  async write(key: string, value: unknown): Promise<void> {
    await this.writeText(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix + prefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  /** Rejects every later write, such as that of a response that arrives after sign-out. */
  close(): void {
    this.isClosed = true;
  }

  /** The manifest is first, so that an interrupted erase is followed by a full pull. */
  async erase(): Promise<void> {
    await this.storage.multiRemove([this.keyPrefix + MANIFEST_KEY]);
    const keys = await this.listKeys('');
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.keyPrefix + key));
  }

  private async writeText(key: string, text: string): Promise<void> {
    if (this.isClosed) throw new Error('a write requires an open AccountStorage');
    await this.storage.setItem(this.keyPrefix + key, text);
  }
}
