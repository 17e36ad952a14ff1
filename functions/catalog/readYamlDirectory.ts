import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

/** Parses every `.yaml` file of `directory` with `schema`, in file name order. */
export function readYamlDirectory<Content>(
  directory: string,
  schema: z.ZodType<Content>,
): Content[] {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.yaml'));
  return fileNames.sort().map((fileName) => {
    const filePath = join(directory, fileName);
    const result = schema.safeParse(parse(readFileSync(filePath, 'utf8')));
    if (!result.success) throw new Error(`${filePath}:\n${z.prettifyError(result.error)}`);
    return result.data;
  });
}
