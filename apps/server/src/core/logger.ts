/** The part of Fastify's logger that code outside a request uses. */
export interface Logger {
  readonly error: (fields: object, message: string) => void;
}
