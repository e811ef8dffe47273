import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { Notice } from '@/core/components/notice';
import { Text } from '@/core/components/text';
import type { AppResult } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { useAccountFeature } from '@/features/account/presentation/account-context';

interface ServerQuestionProps {
  readonly serverUrl: string;
  /** Another server that the user is signed in to. */
  readonly replacedUrl: string | null;
  readonly onConfirmed: () => void;
}

export function ServerQuestion({
  serverUrl,
  replacedUrl,
  onConfirmed,
}: ServerQuestionProps): ReactNode {
  const { selectServer, signOut } = useAccountFeature();

  async function switchServer(): AppResult {
    const result = await selectServer(serverUrl);
    return result.isOk() && replacedUrl !== null ? signOut() : result;
  }
  const { submit, isPending } = useResultMutation({
    run: switchServer,
    onSuccess: onConfirmed,
  });

  return (
    <>
      <Card>
        <Card isPadded>
          <Text color="secondaryText">{t('join.message')}</Text>
          {/* The address is never truncated, because its end names its owner. */}
          <Text variant="readout">{serverUrl.replace(/^https:\/\//, '')}</Text>
          <Text color="secondaryText">{t('join.trust')}</Text>
        </Card>
        {replacedUrl !== null && (
          <>
            <Divider />
            <Notice
              icon={LogOut}
              color="warning"
              message={t('join.switchServer', { server: replacedUrl })}
            />
          </>
        )}
      </Card>
      <Button
        label={t('join.confirm')}
        isPending={isPending}
        onPress={submit}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={router.back}
      />
    </>
  );
}
