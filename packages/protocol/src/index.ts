export * from './account';
export * from './errors';
export * from './group';
export * from './map-object';
export * from './position';
export * from './primitives';
export * from './socket-events';
export * from './licence-key';
