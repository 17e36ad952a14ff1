export * from './amount';
export * from './food';
export * from './nutrients';
