export * from './photoEstimate';
export * from './photoUpload';
