import { z } from 'zod';

import { nameSchema, timestampSchema } from './primitives';

export const MAX_GROUP_TRACKER_COUNT = 1000;

/** The icons that clients offer. Any other value is drawn as `beacon`. */
export const TRACKER_ICONS = [
  'truck',
  'car',
  'boat',
  'bike',
  'person',
  'dog',
  'cargo',
  'beacon',
] as const;
export type TrackerIcon = (typeof TRACKER_ICONS)[number];

export function resolveTrackerIcon(icon: string | undefined): TrackerIcon {
  return TRACKER_ICONS.find((knownIcon) => knownIcon === icon) ?? 'beacon';
}

export const TCP_TRACKER_PROTOCOLS = [
  'gt06',
  'h02',
  'gps103',
  'teltonika',
] as const;
export type TcpTrackerProtocol = (typeof TCP_TRACKER_PROTOCOLS)[number];

/** A 15-digit IMEI, or the 10-digit id that H02 devices send in its place. */
export const IMEI_PATTERN = /^(\d{15}|\d{10})$/;

/** Ignores the prefix and the separators that device labels print. */
export const imeiSchema = z
  .string()
  .overwrite((text) =>
    text.replace(/^\s*(imei|id)\s*:?|[\s./\u2010-\u2015-]/gi, '')
  )
  .regex(IMEI_PATTERN, 'must be 15 digits, or 10 for an H02 device');

export const trackerCreationSchema = z.object({
  imei: imeiSchema,
  name: nameSchema,
  icon: nameSchema,
});
export type TrackerCreation = Readonly<z.infer<typeof trackerCreationSchema>>;

export const trackerSchema = z.object({
  id: z.string(),
  /** Sent to leaders only, because it suffices to submit positions. */
  imei: z.string().nullable(),
  name: z.string(),
  icon: z.string(),
  groupId: z.string(),
  /** The time of the newest fix. */
  lastSeenAt: timestampSchema.nullable(),
  /** The arrival time of the newest message, with or without a fix. */
  lastContactAt: timestampSchema.nullable(),
});
export type Tracker = Readonly<z.infer<typeof trackerSchema>>;

/** The addresses to set on a device. */
export const trackerEndpointsSchema = z.object({
  host: z.string(),
  /** The listeners that the operator has enabled. */
  listeners: z.array(
    z.object({ protocol: z.enum(TCP_TRACKER_PROTOCOLS), port: z.number() })
  ),
  osmandUrl: z.string(),
});
export type TrackerEndpoints = Readonly<z.infer<typeof trackerEndpointsSchema>>;
