export * from './photoUpload';
