import { parseDecimal } from './parseDecimal';

test.each([
  ['1,51', 'en-US', 1.51],
  ['1,200', 'en-US', 1200],
  ['1.200', 'en-US', 1.2],
  ['1,200', 'de-DE', 1.2],
  ['1.200', 'de-DE', 1200],
  ['70.5', 'de-DE', 70.5],
  ['0,250', 'en-US', 0.25],
  ['1,234.5', 'de-DE', 1234.5],
  ['1.234,5', 'en-US', 1234.5],
  ['1\u202f200,5', 'fr-FR', 1200.5],
  ['1’200', 'de-CH', 1200],
  ['1,00,000', 'en-IN', 100_000],
  [' 12 ', 'en-US', 12],
  ['.5', 'en-US', 0.5],
  ['5.', 'en-US', 5],
  ['−3', 'en-US', -3],
  ['1/2', 'en-US', 0.5],
  ['1 1/2', 'en-US', 1.5],
  ['1½', 'en-US', 1.5],
  ['٧٠٫٥', 'ar-EG', 70.5],
  ['७०.५', 'hi-IN', 70.5],
  ['７０．５', 'ja-JP', 70.5],
])('parses %j in %s as %d', (text, locale, expectedValue) => {
  expect(parseDecimal(text, locale)).toBe(expectedValue);
});

test.each([
  '',
  ' ',
  '.',
  '-',
  'abc',
  '12 g',
  '1e3',
  '0x10',
  'Infinity',
  '1,2,3',
  '1..2',
  '1/0',
  '1 2',
])('returns null for %j', (text) => {
  expect(parseDecimal(text, 'en-US')).toBeNull();
});
