export * from './weightOutliers';
export * from './weightTrend';
export * from './goalProgress';
