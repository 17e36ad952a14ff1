export * from './classTiming';
export * from './liveClass';
