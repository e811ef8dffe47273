import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { Divider } from '@/core/components/divider';
import { SingleFieldForm } from '@/core/components/single-field-form';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import { useLicenceFeature } from '../licence-context';
import { EMAIL_FIELD } from './_email-field';

export function ResendForm({
  initialEmail,
}: {
  readonly initialEmail?: string;
}): ReactNode {
  const { toasts } = useCore();
  const { resendKey } = useLicenceFeature();
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Button
        variant="plain"
        label={t('licence.resend.open')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <>
      <Divider />
      <SingleFieldForm
        field={{
          ...EMAIL_FIELD,
          label: t('licence.resend.email'),
          autoFocus: true,
        }}
        initialText={initialEmail}
        submitLabel={t('licence.resend.submit')}
        submitVariant="secondary"
        submit={resendKey}
        onSuccess={() => toasts.showMessage(t('licence.resend.done'))}
      />
    </>
  );
}
