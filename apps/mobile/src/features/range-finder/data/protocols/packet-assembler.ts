export interface PacketLayout {
  readonly byteCount: number;
  /** The values that the first byte can have. The default is any. */
  readonly startBytes?: readonly number[];
}

/** Returns a function that joins and splits notifications into fixed-size packets. */
export function createPacketAssembler({
  byteCount,
  startBytes,
}: PacketLayout): (bytes: Uint8Array) => Uint8Array[] {
  let pendingBytes: number[] = [];

  return (bytes) => {
    // A whole packet discards the fragment of one whose end was lost.
    pendingBytes =
      bytes.length === byteCount ? [...bytes] : [...pendingBytes, ...bytes];

    const packets: Uint8Array[] = [];
    while (pendingBytes[0] !== undefined) {
      if (startBytes && !startBytes.includes(pendingBytes[0]))
        pendingBytes = [];
      if (pendingBytes.length < byteCount) break;
      packets.push(Uint8Array.from(pendingBytes.splice(0, byteCount)));
    }
    return packets;
  };
}
