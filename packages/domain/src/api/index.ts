export * from './requestLimits';
