import type { ServerErrorCode } from '@northing/protocol';

/** A refusal that reaches the client as `{ code, message }`. */
export class RequestError extends Error {
  constructor(
    readonly code: ServerErrorCode,
    message: string
  ) {
    super(message);
  }
}
