import { radius, sizes, spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SearchField } from '@/core/components/search-field';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';

import { type ListQuery, TYPE_FILTERS } from '../../domain/list-entries';

interface QueryControlsProps {
  readonly query: ListQuery;
  readonly onChange: (query: ListQuery) => void;
}

export function QueryControls({
  query,
  onChange,
}: QueryControlsProps): ReactNode {
  const { primary, fieldFill } = usePalette();

  return (
    <View style={styles.controls}>
      <SearchField
        text={query.text}
        placeholder={t('objects.list.searchPlaceholder')}
        onChange={(text) => onChange({ ...query, text })}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('objects.field.kind')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filterBar}
        contentContainerStyle={styles.filters}
      >
        {TYPE_FILTERS.map((type) => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === query.type}
            onPress={() => onChange({ ...query, type })}
            style={[
              styles.filter,
              { backgroundColor: type === query.type ? primary : fieldFill },
            ]}
          >
            <Text
              variant="secondaryStrong"
              color={type === query.type ? 'onAccent' : 'text'}
            >
              {t(`objects.filter.${type}`)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  filterBar: { marginHorizontal: -spacing.lg },
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  filter: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
});
