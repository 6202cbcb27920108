export * from './alerts';
export * from './byDay';
export * from './schemas';
export * from './settings';
