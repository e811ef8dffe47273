/** Returns the URL below which a map's `archive` and `tiles` are served. */
export function getGroupMapUrl(baseUrl: string, mapId: string): string {
  return `${baseUrl}/group/maps/${mapId}`;
}
