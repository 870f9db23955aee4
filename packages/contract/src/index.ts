export * from './achievements';
export * from './api';
export * from './best-time';
export * from './merge-edits';
export * from './score';
export * from './track';
export * from './track-codec';
export * from './workout';
