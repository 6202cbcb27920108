export * from './ends';
export * from './schemas';
