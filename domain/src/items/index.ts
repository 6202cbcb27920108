export * from './applyChange';
export * from './schemas';
