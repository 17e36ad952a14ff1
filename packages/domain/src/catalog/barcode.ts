import { normalizeDigits } from '../units';

const GTIN_LENGTH = 14;
const SHORT_CODE_LENGTH = 8;

function hasValidCheckDigit(gtin: string): boolean {
  const sum = [...gtin].reduce(
    (total, digit, position) => total + Number(digit) * (position % 2 === 0 ? 3 : 1),
    0,
  );
  return sum % 10 === 0;
}

function toGtin(digits: string): string | null {
  const gtin = digits.padStart(GTIN_LENGTH, '0');
  return hasValidCheckDigit(gtin) && Number(gtin) !== 0 ? gtin : null;
}

/** Restores the zeros that UPC-E omits. Its sixth data digit says where they belong. */
function expandUpcE(digits: string): string | null {
  if (!/^[01]/.test(digits)) return null;
  const data = digits.slice(1, 7);
  const mode = Number(data[5]);
  let body = `${data.slice(0, 5)}0000${mode}`;
  if (mode <= 2) body = `${data.slice(0, 2)}${mode}0000${data.slice(2, 5)}`;
  else if (mode <= 4) body = `${data.slice(0, mode)}00000${data.slice(mode, 5)}`;
  return toGtin(`${digits[0]}${body}${digits[7]}`);
}

/**
 * Returns the GTIN-14 of a barcode, or `null` when its length or check digit is wrong.
 * `barcodeType` is expo-camera's. Typed digits have none: eight of them are read as UPC-E when
 * they start with 0, a prefix that GS1 does not assign to public EAN-8 codes.
 */
export function normalizeBarcode(barcodeText: string, barcodeType?: string): string | null {
  const digits = normalizeDigits(barcodeText).replace(/[\s-]/g, '');
  if (!/^(\d{8}|\d{12,14})$/.test(digits)) return null;
  if (digits.length !== SHORT_CODE_LENGTH) return toGtin(digits);
  if (barcodeType === 'upc_e') return expandUpcE(digits);
  if (barcodeType === undefined && digits.startsWith('0')) {
    return expandUpcE(digits) ?? toGtin(digits);
  }
  return toGtin(digits);
}
