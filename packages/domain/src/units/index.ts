export * from './conversions';
export * from './normalizeDigits';
export * from './parseDecimal';
