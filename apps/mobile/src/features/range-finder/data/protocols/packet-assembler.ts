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

  function discardMisalignedBytes(): void {
    const [firstByte] = pendingBytes;
    if (firstByte === undefined || startBytes === undefined) return;
    if (!startBytes.includes(firstByte)) pendingBytes = [];
  }

  return (bytes) => {
    // A whole packet discards the fragment of one whose end was lost.
    pendingBytes =
      bytes.length === byteCount ? [...bytes] : [...pendingBytes, ...bytes];

    const packets: Uint8Array[] = [];
    discardMisalignedBytes();
    while (pendingBytes.length >= byteCount) {
      packets.push(Uint8Array.from(pendingBytes.splice(0, byteCount)));
      discardMisalignedBytes();
    }
    return packets;
  };
}
