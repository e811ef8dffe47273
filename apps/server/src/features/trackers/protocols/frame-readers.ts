import type { TcpTrackerProtocol } from '@northing/protocol';

import { Gps103Reader } from './gps103';
import { Gt06Reader } from './gt06';
import { H02Reader } from './h02';
import type { FrameReader } from './stream-decoder';
import { TeltonikaReader } from './teltonika';

export const FRAME_READERS: Record<TcpTrackerProtocol, new () => FrameReader> =
  {
    gt06: Gt06Reader,
    h02: H02Reader,
    gps103: Gps103Reader,
    teltonika: TeltonikaReader,
  };
