import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { ListRow } from '@/core/components/list-row';
import { Text } from '@/core/components/text';
import { formatCount } from '@/core/i18n/translate';

/** A native text view lays out all of its text, however long. */
const MAX_DISPLAYED_LENGTH = 2000;

interface MessageCardProps {
  readonly title: string;
  readonly text: string;
  readonly hint: string;
  readonly trailing?: ReactNode;
}

export function MessageCard({
  title,
  text,
  hint,
  trailing,
}: MessageCardProps): ReactNode {
  return (
    <>
      <Text variant="secondary" color="secondaryText" style={styles.hint}>
        {hint}
      </Text>
      <Card>
        <ListRow
          title={title}
          subtitle={formatCount('share.characterCount', text.length)}
          trailing={trailing}
        />
        <Divider />
        <Text variant="secondary" isTabular style={styles.message}>
          {text.length > MAX_DISPLAYED_LENGTH
            ? `${text.slice(0, MAX_DISPLAYED_LENGTH)}…`
            : text}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: spacing.xs },
  message: { padding: spacing.lg },
});
