import { normalizeBarcode } from './barcode';

describe('normalizeBarcode', () => {
  test('gives one GTIN for the UPC-A and EAN-13 forms of a barcode', () => {
    expect(normalizeBarcode('042563008123', 'upc_a')).toBe('00042563008123');
    expect(normalizeBarcode('0042563008123', 'ean13')).toBe('00042563008123');
  });

  test.each([
    ['04963406', '00049000006346'],
    ['04252614', '00042100005264'],
    ['01234531', '00012300000451'],
    ['01234543', '00012340000053'],
    ['01234565', '00012345000065'],
  ])('expands UPC-E %s', (barcodeText, expectedGtin) => {
    expect(normalizeBarcode(barcodeText, 'upc_e')).toBe(expectedGtin);
  });

  test('never expands an EAN-8, even one that is also a valid UPC-E', () => {
    expect(normalizeBarcode('01234565', 'ean8')).toBe('00000001234565');
  });

  test.each([
    [' 0 42563-00812 3 ', '00042563008123'],
    ['０４２５６３００８１２３', '00042563008123'],
    ['٠٤٢٥٦٣٠٠٨١٢٣', '00042563008123'],
    ['04963406', '00049000006346'],
    ['96385074', '00000096385074'],
  ])('reads the typed digits "%s"', (barcodeText, expectedGtin) => {
    expect(normalizeBarcode(barcodeText)).toBe(expectedGtin);
  });

  test.each(['042563008124', '12345', '', '000000000000', 'https://example.com/042563008123'])(
    'rejects "%s"',
    (barcodeText) => {
      expect(normalizeBarcode(barcodeText)).toBeNull();
    },
  );
});
