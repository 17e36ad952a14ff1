export * from './amount';
export * from './capitalizeName';
export * from './food';
export * from './illustrations';
export * from './nutrients';
