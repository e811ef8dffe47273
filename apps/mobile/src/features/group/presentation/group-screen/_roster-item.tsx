import { spacing } from '@northing/design';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from '@/core/components/card';
import { SectionLabel } from '@/core/components/section-label';
import { t } from '@/core/i18n/translate';

import type { RosterEntry } from '../../domain/roster-entries';
import { EntityRow } from '../entity-row';

interface RosterItemProps {
  readonly entry: RosterEntry;
  readonly index: number;
  /** The listed members, followed by the listed trackers. */
  readonly entries: readonly RosterEntry[];
}

export function RosterItem({
  entry,
  index,
  entries,
}: RosterItemProps): ReactNode {
  const section = entries.filter(
    ({ entityType }) => entityType === entry.entityType
  );
  const sectionStart =
    entry.entityType === 'member' ? 0 : entries.length - section.length;

  return (
    <>
      {index === sectionStart && (
        <View style={{ paddingVertical: spacing.md }}>
          <SectionLabel text={t(`${entry.entityType}.section`)} />
        </View>
      )}
      <CardSegment index={index - sectionStart} rowCount={section.length}>
        <EntityRow entry={entry} onPress={openEntityScreen} />
      </CardSegment>
    </>
  );
}

function openEntityScreen({ entityType, entityId }: RosterEntry): void {
  router.navigate(
    entityType === 'member'
      ? { pathname: '/member', params: { userId: entityId } }
      : { pathname: '/tracker', params: { id: entityId } }
  );
}
