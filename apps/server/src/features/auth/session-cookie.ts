import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { RequestError } from '../../core/errors/request-error';

/** The longest lifetime that browsers accept. The session expires earlier. */
const MAX_AGE_SEC = 400 * 24 * 3600;

/** Carries the web console's session token, which no script can read. */
export class SessionCookie {
  private readonly origin: string;
  private readonly name: string;
  private readonly options: CookieSerializeOptions;

  constructor(publicUrl: string) {
    this.origin = new URL(publicUrl).origin;
    const secure = this.origin.startsWith('https:');
    // The prefix keeps a sibling subdomain from setting the cookie.
    this.name = secure ? '__Host-northing-session' : 'northing-session';
    this.options = {
      path: '/',
      httpOnly: true,
      sameSite: 'strict',
      secure,
      maxAge: MAX_AGE_SEC,
    };
  }

  /** @throws {RequestError} If a page of another origin sent `request`. */
  readToken(request: FastifyRequest): string | undefined {
    const token = request.cookies[this.name];
    if (token !== undefined) this.requireOwnOrigin(request);
    return token;
  }

  writeToken(reply: FastifyReply, token: string): void {
    reply.setCookie(this.name, token, this.options);
  }

  requireOwnOrigin({ method, headers }: FastifyRequest): void {
    // Browsers omit `Origin` only from reads, and never from an upgrade.
    const isRead = ['GET', 'HEAD'].includes(method) && !headers.upgrade;
    if (headers.origin === undefined && isRead) return;
    if (headers.origin === this.origin) return;

    throw new RequestError('invalid-origin', `Origin must be ${this.origin}`);
  }
}
