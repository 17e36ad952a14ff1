export * from './credentials';
export * from './roles';
