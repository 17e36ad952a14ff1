export * from './mergeRecordData';
export * from './recordEnvelope';
export * from './recordSchemas';
export * from './syncProtocol';
