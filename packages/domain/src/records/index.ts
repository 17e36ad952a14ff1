export * from './recordEnvelope';
export * from './recordParts';
export * from './recordSchemas';
export * from './syncProtocol';
