export * from './conversions';
export * from './parseDecimal';
