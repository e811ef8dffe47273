import { getGroupMapUrl } from '@northing/client';
import type { GroupMap } from '@northing/protocol';

import type { Session } from '@/features/account/domain/session';

import type { PickedArchive, RemoteArchive } from './map-archive-storage';

interface GroupMapArchive extends RemoteArchive {
  readonly name: string;
  readonly sizeBytes: number;
  readonly groupMap: GroupMap;
}

/** Where the zip of an import comes from. */
export type ArchiveSource = PickedArchive | GroupMapArchive;

export function buildGroupMapSource(
  groupMap: GroupMap,
  { baseUrl, token }: Session
): ArchiveSource {
  return {
    groupMap,
    name: groupMap.name,
    sizeBytes: groupMap.sizeBytes,
    url: `${getGroupMapUrl(baseUrl, groupMap.id)}/archive`,
    headers: { Authorization: `Bearer ${token}` },
  };
}
