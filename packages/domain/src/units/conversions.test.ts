import fc from 'fast-check';

import {
  convertFromKg,
  convertFromMl,
  convertToCm,
  convertToFeetAndInches,
  convertToKg,
  convertToMl,
} from './conversions';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

test('converts 233 lb to kilograms and back', () => {
  const weightKg = convertToKg(233, 'lb');
  expect(weightKg).toBeCloseTo(105.687, 3);
  expect(convertFromKg(weightKg, 'lb')).toBe(233);
});

test('converts 5 ft 11 in to centimetres and back', () => {
  const heightCm = convertToCm({ feet: 5, inches: 11 });
  expect(heightCm).toBeCloseTo(180.34);
  expect(convertToFeetAndInches(heightCm)).toEqual({ feet: 5, inches: 11 });
});

test('carries inches that round to 12 into feet', () => {
  expect(convertToFeetAndInches(182.85)).toEqual({ feet: 6, inches: 0 });
});

test('round-trips every weight with two fraction digits', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 70_000 }),
      fc.constantFrom('kg', 'lb'),
      (hundredths, unit) => {
        expect(convertFromKg(convertToKg(hundredths / 100, unit), unit)).toBe(hundredths / 100);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('round-trips every height in half inches', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 8 }), fc.integer({ min: 0, max: 23 }), (feet, halves) => {
      const height = { feet, inches: halves / 2 };
      expect(convertToFeetAndInches(convertToCm(height))).toEqual(height);
    }),
    PROPERTY_OPTIONS,
  );
});

test('round-trips every volume in tenths of a fluid ounce', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), (tenths) => {
      expect(convertFromMl(convertToMl(tenths / 10, 'fl_oz'), 'fl_oz')).toBe(tenths / 10);
    }),
    PROPERTY_OPTIONS,
  );
});
