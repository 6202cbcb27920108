export * from './clubClock';
export * from './dates';
export * from './ends';
export * as field from './fields';
export { FORMATS, type Format, type List } from './fields';
export * from './limits';
export * from './names';
export * from './refusal';
export * from './words';
