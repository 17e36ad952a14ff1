import { z } from 'zod';

import { procedures } from '../../support/procedures';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** The procedure measures these itself, so that the refusal has its own result. */
const MEASURED_PATHS = [
  'photoAnalysis.analyze.photo',
  'sync.push.records[].data',
  'sync.push.records[].partUpdatedAt',
];

function isBoundedString({ maxLength, pattern = '', ...schema }: JsonSchema) {
  if (maxLength !== undefined || schema.enum || schema.const !== undefined) return true;
  const patternSyntax = pattern.replace(/\\.|\[[^\]]*\]/g, 'x');
  return /^\^.*\$$/.test(patternSyntax) && !/[*+]|,\}/.test(patternSyntax);
}

function isBounded(schema: JsonSchema) {
  if (schema.type === 'string') return isBoundedString(schema);
  if (schema.type === 'array') return schema.maxItems !== undefined;
  if (schema.type === 'object') {
    return !schema.additionalProperties || Boolean((schema.propertyNames as JsonSchema)?.enum);
  }
  // A schema with neither a type nor alternatives accepts anything.
  return Boolean(schema.type ?? schema.enum ?? schema.anyOf ?? schema.oneOf);
}

function listUnboundedPaths(schema: JsonSchema, path: string): string[] {
  if (!isBounded(schema)) return [path];
  const children = [
    ...Object.entries(schema.properties ?? {}).map(([key, child]) => [child, `${path}.${key}`]),
    ...[schema.items, schema.additionalProperties].map((child) => [child, `${path}[]`]),
    ...[...(schema.anyOf ?? []), ...(schema.oneOf ?? [])].map((child) => [child, path]),
  ] as [JsonSchema | undefined, string][];
  return children.flatMap(([child, childPath]) =>
    child ? listUnboundedPaths(child, childPath) : [],
  );
}

const findUnboundedPaths = (schema: z.ZodType, path: string) =>
  listUnboundedPaths(z.toJSONSchema(schema, { io: 'input' }), path);

test('bounds every string, array and record in the input of every procedure', () => {
  const unboundedPaths = Object.entries(procedures).flatMap(([path, procedure]) =>
    (procedure._def.inputs as z.ZodType[]).flatMap((schema) => findUnboundedPaths(schema, path)),
  );

  expect(unboundedPaths.sort()).toEqual(MEASURED_PATHS);
});

test.each([
  ['string', z.string()],
  ['pattern', z.string().regex(/^\w+$/)],
  ['array', z.array(z.boolean())],
  ['record', z.record(z.string().max(1), z.boolean())],
  ['value', z.unknown()],
])('detects an unbounded %s', (_name, schema) => {
  const input = z.object({ items: z.array(z.object({ field: schema.optional() })).max(1) });

  expect(findUnboundedPaths(input, 'input')).toEqual(['input.items[].field']);
});
