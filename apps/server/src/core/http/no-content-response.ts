import { z } from 'zod';

/** Without this `response` schema, the OpenAPI document would state 200. */
export const NO_CONTENT_RESPONSE = {
  204: z.undefined().describe('No content'),
};
