import { emailSchema, signInCodeSchema } from '@northing/protocol';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../core/components/button';
import { CardScreen } from '../../../core/components/card-screen';
import { SingleFieldForm } from '../../../core/components/single-field-form';
import { useCore } from '../../../core/core-context';
import { t } from '../../../core/i18n/translate';
import { useApiMutation } from '../../../core/server-calls/use-api-mutation';

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <CardScreen title={t('signIn.title')} message={t('signIn.message')}>
      {isCodeSent ? (
        <CodeForm email={email} onBack={() => setIsCodeSent(false)} />
      ) : (
        <SingleFieldForm
          autoFocus
          type="email"
          autoComplete="email"
          label={t('account.email')}
          hint={t('account.emailHint')}
          initialText={email}
          schema={emailSchema}
          formatError={t('account.error.invalidEmail')}
          submitLabel={t('account.sendCode')}
          call={(api, address) => api.requestSignInCode(address)}
          onSuccess={(address) => {
            setEmail(address);
            setIsCodeSent(true);
          }}
        />
      )}
    </CardScreen>
  );
}

function CodeForm({
  email,
  onBack,
}: {
  readonly email: string;
  readonly onBack: () => void;
}): ReactNode {
  const { toasts } = useCore();
  const resend = useApiMutation({
    call: (api) => api.requestSignInCode(email),
    onSuccess: () => toasts.showMessage(t('account.codeResent')),
  });

  return (
    <>
      <SingleFieldForm
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        label={t('account.code')}
        hint={t('account.codeHint', { email })}
        schema={signInCodeSchema}
        formatError={t('account.error.codeFormat')}
        submitLabel={t('account.signIn')}
        call={(api, code) => api.requestSessionCookie({ email, code })}
      />
      <Button
        variant="secondary"
        label={t('account.resendCode')}
        isPending={resend.isPending}
        onClick={() => resend.mutate()}
      />
      <Button
        variant="plain"
        label={t('account.changeEmail')}
        onClick={onBack}
      />
    </>
  );
}
