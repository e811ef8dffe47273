import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

/** The limit of a socket frame and of a JSON body. */
export const MAX_MESSAGE_SIZE_BYTES = 1024 * 1024;

/** One line of text, without control characters. */
export const nameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH)
  .regex(/^[^\u0000-\u001F\u007F]*$/, 'must contain no control character');

export const timestampSchema = z.iso.datetime({ offset: true });

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
