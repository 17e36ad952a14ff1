export * from './catalogApi';
export * from './catalogHooks';
export type { CatalogStatus } from './CatalogResource';
