export * from './amount';
export * from './food';
export * from './illustrations';
export * from './nutrients';
