export * from './parseMealText';
export * from './parseQuickAdd';
