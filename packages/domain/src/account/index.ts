export * from './credentials';
export * from './dataExport';
export * from './roles';
