import { spacing } from '@northing/design';
import {
  type ExchangeContent,
  type SharedPosition,
  type SkippedLine,
  truncateText,
} from '@northing/formats';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { SectionLabel } from '@/core/components/section-label';
import { t, type TextKey } from '@/core/i18n/translate';

import type { ImportDraft } from '../../domain/import-draft';
import type { ImportPlan } from '../../domain/import-plan';
import { ItemRow, type ListedItem } from '../item-row';
import { PositionRow } from './_position-row';

const MAX_QUOTED_LENGTH = 80;

type Entry = ListedItem | SharedPosition | SkippedLine;

type Row =
  | { readonly titleKey: TextKey }
  | {
      readonly entry: Entry;
      readonly index: number;
      readonly rowCount: number;
    };

interface PreviewListProps {
  readonly draft: ImportDraft;
  readonly plan: ImportPlan;
  readonly header: ReactElement;
}

export function PreviewList({
  draft,
  plan,
  header,
}: PreviewListProps): ReactNode {
  const rows = useMemo(
    () => [
      ...buildSection('import.section.positions', draft.positions),
      ...buildSection('import.section.accepted', listItems(plan.accepted)),
      ...buildSection('import.section.omitted', listItems(plan.omitted)),
      ...buildSection('import.section.skipped', draft.skippedLines),
      ...buildSection('import.section.duplicates', listItems(plan.duplicates)),
    ],
    [draft, plan]
  );

  return (
    <FlashList
      data={rows}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      getItemType={(row) => ('titleKey' in row ? 'title' : 'entry')}
      renderItem={({ item: row }) =>
        'titleKey' in row ? (
          <View style={styles.title}>
            <SectionLabel text={t(row.titleKey)} />
          </View>
        ) : (
          <CardSegment index={row.index} rowCount={row.rowCount}>
            <EntryRow entry={row.entry} />
          </CardSegment>
        )
      }
    />
  );
}

function EntryRow({ entry }: { readonly entry: Entry }): ReactNode {
  if ('at' in entry) return <PositionRow position={entry} />;
  if (!('reason' in entry)) return <ItemRow item={entry} />;

  const { lineNumber, text } = entry;
  const reason = t(`import.skipped.${entry.reason}`);
  const ellipsis = text.length > MAX_QUOTED_LENGTH ? '…' : '';
  return (
    <ListRow
      title={t('import.skipped', { lineNumber, reason })}
      subtitle={truncateText(text, MAX_QUOTED_LENGTH) + ellipsis}
    />
  );
}

function buildSection(titleKey: TextKey, entries: readonly Entry[]): Row[] {
  const rowCount = entries.length;
  if (rowCount === 0) return [];
  return [
    { titleKey },
    ...entries.map((entry, index) => ({ entry, index, rowCount })),
  ];
}

function listItems({ objects, routes, tracks }: ExchangeContent): ListedItem[] {
  return [
    ...routes,
    ...tracks.map(({ name, points }) => ({ name, pointCount: points.length })),
    ...objects,
  ];
}

const styles = StyleSheet.create({ title: { paddingVertical: spacing.md } });
