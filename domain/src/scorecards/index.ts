export * from './card';
export * from './keys';
export * from './schemas';
export * from './search';
