export * from './prepSchedule';
