export * from './alerts';
export * from './game';
