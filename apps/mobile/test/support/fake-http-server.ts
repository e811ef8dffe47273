/** Answers the routes that a test sets. Any other request is unreachable. */
export class FakeHttpServer {
  requests = [];
  #handlers = new Map();

  /** `route` is a method and a path, such as `'GET /me'`. */
  setResponse(route, body, status = 200) {
    this.#handlers.set(route, async () => ({
      ok: status < 400,
      status,
      headers: new Headers(body && { 'Content-Type': 'application/json' }),
      text: async () => JSON.stringify(body) ?? '',
    }));
  }

  setError(route, status, code) {
    this.setResponse(route, { code, message: code }, status);
  }

  setUnresponsive(route) {
    this.#handlers.set(
      route,
      ({ signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', reject)
        )
    );
  }

  fetch = async (url, init) => {
    const route = `${init.method} ${new URL(url).pathname}`;
    const body = init.body && JSON.parse(init.body);
    this.requests.push({ route, url, headers: init.headers, body });

    const handler = this.#handlers.get(route);
    if (handler === undefined) throw new TypeError('network request failed');
    return handler(init);
  };
}
