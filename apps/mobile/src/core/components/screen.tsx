import { sizes, spacing } from '@northing/design';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { t } from '../i18n/translate';
import { IconButton } from './icon-button';
import { Title } from './title';

interface ScreenProps {
  readonly title: string;
  readonly headerAction?: ReactNode;
  readonly children: ReactNode;
}

/** A titled screen whose content scrolls by itself, such as a long list. */
export function Screen({
  title,
  headerAction,
  children,
}: ScreenProps): ReactNode {
  return (
    // Edge-to-edge Android does not resize the window for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <View style={styles.column}>
          <View style={styles.header}>
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={router.back}
            />
            <Title text={title} />
            {headerAction}
          </View>
          {children}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** A {@link Screen} that stacks and scrolls its children. */
export function ScrollScreen({
  children,
  ...screenProps
}: ScreenProps): ReactNode {
  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.stack}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingHorizontal: spacing.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  stack: { gap: spacing.md, paddingBottom: spacing.xl },
});
