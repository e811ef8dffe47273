export * from './api-client';
export * from './http-request';
export * from './live-connection';
export * from './report-age';
export * from './server-address';
export type { OpenSocket, SocketRequest } from './socket';
export { bindWebSocket } from './socket';
