import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { SingleFieldForm } from '@/core/components/single-field-form';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import type { CodeRequest } from '../domain/sign-in';
import { useAccountFeature } from './account-context';

export function CredentialForms({
  baseUrl,
}: {
  readonly baseUrl: string;
}): ReactNode {
  const { requestCode } = useAccountFeature();
  const [request, setRequest] = useState<CodeRequest | null>(null);

  if (request?.baseUrl === baseUrl) {
    return <CodeForm request={request} onCancel={() => setRequest(null)} />;
  }
  return (
    <Card isPadded>
      <SingleFieldForm
        field={{
          label: t('account.email'),
          hint: t('account.emailHint'),
          inputMode: 'email',
          autoComplete: 'email',
          autoCapitalize: 'none',
        }}
        submitLabel={t('account.sendCode')}
        submit={(email) => requestCode({ baseUrl, email })}
        onSuccess={setRequest}
      />
    </Card>
  );
}

interface CodeFormProps {
  readonly request: CodeRequest;
  readonly onCancel: () => void;
}

function CodeForm({ request, onCancel }: CodeFormProps): ReactNode {
  const { toasts } = useCore();
  const { requestCode, verifyCode } = useAccountFeature();
  const resend = useResultMutation({
    run: requestCode,
    onSuccess: () => toasts.showMessage(t('account.codeResent')),
  });

  return (
    <Card isPadded>
      <SingleFieldForm
        field={{
          label: t('account.code'),
          hint: t('account.codeHint', { email: request.email }),
          inputMode: 'numeric',
          autoComplete: 'one-time-code',
          autoFocus: true,
        }}
        submitLabel={t('account.signIn')}
        submit={(code) => verifyCode(request, code)}
      />
      <Button
        variant="secondary"
        label={t('account.resendCode')}
        isPending={resend.isPending}
        onPress={() => resend.submit(request)}
      />
      <Button
        variant="plain"
        label={t('account.changeEmail')}
        onPress={onCancel}
      />
    </Card>
  );
}
