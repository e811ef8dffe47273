import { radius, sizes, spacing } from '@northing/design';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { Text } from '@/core/components/text';
import { TextField } from '@/core/components/text-field';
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
      <TextField
        label={t('objects.list.search')}
        placeholder={t('objects.list.searchPlaceholder')}
        value={query.text}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={(text) => onChange({ ...query, text })}
        trailing={
          query.text !== '' && (
            <IconButton
              variant="plain"
              icon={X}
              label={t('objects.list.clearSearch')}
              onPress={() => onChange({ ...query, text: '' })}
            />
          )
        }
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
  controls: { gap: spacing.md, paddingBottom: spacing.md },
  filterBar: { marginHorizontal: -spacing.lg },
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  filter: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
});
