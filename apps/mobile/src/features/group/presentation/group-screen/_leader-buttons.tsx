import { spacing } from '@northing/design';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import {
  useAccount,
  useAccountFeature,
} from '@/features/account/presentation/account-context';

export function LeaderButtons(): ReactNode {
  const { callServer } = useAccountFeature();
  const isSubscribed = useAccount()?.subscriptionActive;
  const { submit: createInvite, isPending } = useResultMutation({
    run: () => callServer((api) => api.createInvite()),
    onSuccess: ({ code }) =>
      router.navigate({ pathname: '/invite', params: { code } }),
  });

  return (
    <View style={styles.row}>
      <Button
        label={t('group.invite')}
        isPending={isPending}
        style={styles.button}
        onPress={createInvite}
      />
      <Button
        variant="secondary"
        label={t('tracker.add')}
        isDisabled={!isSubscribed}
        style={styles.button}
        onPress={() => router.navigate('/add-tracker')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
