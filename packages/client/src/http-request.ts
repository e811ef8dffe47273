import {
  errorBodySchema,
  isServerErrorCode,
  type ServerErrorCode,
} from '@northing/protocol';
import { err, fromThrowable, type Result } from 'neverthrow';
import type { z } from 'zod';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiError {
  readonly code:
    ServerErrorCode | 'timeout' | 'unreachable' | 'invalid-response';
  readonly message: string;
}

export type ApiResult<T> = Promise<Result<T, ApiError>>;

export interface ServerEndpoint {
  readonly baseUrl: string;
  /** `null` before sign-in. */
  readonly token: string | null;
}

export interface HttpTransport extends ServerEndpoint {
  readonly fetch: (url: string, init: RequestInit) => Promise<Response>;
}

export type HttpRoute = `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`;

export interface HttpRequest<T> {
  readonly route: HttpRoute;
  readonly body?: object;
  /** The schema of the response body. */
  readonly schema: z.ZodType<T>;
}

/** Sends one JSON request, aborting it after {@link REQUEST_TIMEOUT_MS}. */
export async function sendHttpRequest<T>(
  { baseUrl, token, fetch }: HttpTransport,
  { route, body, schema }: HttpRequest<T>
): ApiResult<T> {
  const [method, path] = route.split(' ');
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token !== null && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    const responseBody = await readBody(response);
    return response.ok
      ? parseBody(responseBody, schema)
      : err(parseErrorBody(responseBody, response.status));
  } catch (error) {
    // Expo's fetch throws no AbortError, so the signal identifies a timeout.
    const code = controller.signal.aborted ? 'timeout' : 'unreachable';
    return err({ code, message: `${route}: ${String(error)}` });
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Throws for truncated JSON. After an abort or a lost connection, Expo's
 * `text()` on Android resolves with the part that has arrived.
 */
async function readBody(response: Response): Promise<unknown> {
  const text = await response.text();
  const isJson = response.headers.get('Content-Type')?.includes('json');
  if (isJson && response.status !== 204) return JSON.parse(text);

  return text === ''
    ? undefined
    : fromThrowable(JSON.parse)(text).unwrapOr(text);
}

function parseBody<T>(
  body: unknown,
  schema: z.ZodType<T>
): Result<T, ApiError> {
  return fromThrowable(
    () => schema.parse(body),
    (): ApiError => ({
      code: 'invalid-response',
      message: 'the response body does not match its schema',
    })
  )();
}

/** A status alone is not trusted: a proxy's 401 must not end the session. */
function parseErrorBody(responseBody: unknown, status: number): ApiError {
  const body = parseBody(responseBody, errorBodySchema).unwrapOr(null);
  if (body !== null && isServerErrorCode(body.code)) {
    return { code: body.code, message: body.message };
  }
  return {
    code: status >= 500 ? 'unreachable' : 'invalid-response',
    message: `unexpected response with HTTP status ${status}`,
  };
}
