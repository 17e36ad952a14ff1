export * from './decision';
export * from './report';
