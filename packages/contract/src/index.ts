export * from './achievements';
export * from './api';
export * from './best-time';
export * from './track';
export * from './track-codec';
export * from './workout';
