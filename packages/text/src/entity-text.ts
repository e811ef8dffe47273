import type { Group } from '@northing/protocol';

import { createTranslator } from './create-translator';
import { sharedTexts } from './en';
import { normalizeSearchText } from './search-text';

const ID_TAG_LENGTH = 4;

const { t } = createTranslator(sharedTexts);

/**
 * Returns the name of each member and tracker by id. A name that occurs more
 * than once is followed by the start of the id, as in `Alex #3f2a`.
 */
export function buildEntityLabels({
  members,
  trackers,
}: Pick<Group, 'members' | 'trackers'>): Map<string, string> {
  const entities = [
    ...members.map(({ userId, name }) => ({ id: userId, name })),
    ...trackers,
  ].map(({ id, name }) => ({ id, name, key: normalizeSearchText(name) }));

  const countsByKey = new Map<string, number>();
  for (const { key } of entities) {
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  return new Map(
    entities.map(({ id, name, key }) => {
      const isUnique = countsByKey.get(key) === 1;
      return [id, isUnique ? name : `${name} #${id.slice(0, ID_TAG_LENGTH)}`];
    })
  );
}

interface RelayOptions {
  readonly name: string;
  readonly groupName: string;
  /** The fix time of the relayed position. */
  readonly at: string;
  /** The member's latest report, if there is one. */
  readonly latestReport: { readonly at: string } | undefined;
}

/** Returns the question that precedes a relay. It says whether the icon moves. */
export function buildRelayQuestion({
  name,
  groupName,
  at,
  latestReport,
}: RelayOptions): { title: string; message: string } {
  const isOlder = latestReport && Date.parse(at) <= Date.parse(latestReport.at);
  const question = isOlder ? 'older' : 'confirm';
  return {
    title: t(`relay.${question}Title`, { name }),
    message: t(`relay.${question}Message`, { group: groupName }),
  };
}
