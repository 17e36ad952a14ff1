export * from './progressDays';
