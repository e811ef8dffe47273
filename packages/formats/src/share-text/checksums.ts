import crc32 from 'crc-32';

/**
 * Precedes a line or an area, because a list of vertices is still valid after
 * it lost some of them. It is a comment, so that any T1 parser accepts it.
 */
export const CHECKSUM_PREFIX = '# check ';

const CHECKSUM_COMMENT_PATTERN = new RegExp(
  `${CHECKSUM_PREFIX}([0-9a-f]{4})$`,
  'i'
);

/** Returns the low 16 bits of the CRC-32 of `text`, in hexadecimal. */
export function calculateChecksum(text: string): string {
  return (crc32.str(text) & 0xffff).toString(16).padStart(4, '0');
}

/** Returns the value of the checksum comment that ends `text`, or `null`. */
export function findStatedChecksum(text: string): string | null {
  return CHECKSUM_COMMENT_PATTERN.exec(text)?.[1]?.toLowerCase() ?? null;
}
