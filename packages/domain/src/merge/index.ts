export * from './dataParts';
