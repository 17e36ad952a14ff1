/** Code points of zero in the Arabic, Persian, Indic, Thai, Lao, Tibetan and Myanmar scripts. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040,
];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Replaces full-width digits and the digits of other scripts with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/[\u0660-\u1049]/g, convertToAsciiDigit);
}
