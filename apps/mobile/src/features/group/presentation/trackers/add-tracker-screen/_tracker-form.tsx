import {
  MAX_NAME_LENGTH,
  trackerCreationSchema,
  type TrackerIcon,
} from '@northing/protocol';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { SectionLabel } from '@/core/components/section-label';
import { Text } from '@/core/components/text';
import { TextField } from '@/core/components/text-field';
import { useCore } from '@/core/core-context';
import type { AppError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import { useGroupFeature } from '../../group-context';
import { DiscardGuard } from './_discard-guard';
import { IconPicker } from './_icon-picker';

type FieldErrors = Partial<Record<'imei' | 'name', AppError>>;

export function TrackerForm(): ReactNode {
  const { toasts } = useCore();
  const { addTracker } = useGroupFeature();
  const [imei, setImei] = useState('');
  const [name, setName] = useState('');
  const [icon, setIcon] = useState<TrackerIcon>('truck');
  const [errors, setErrors] = useState<FieldErrors>({});
  const [addedId, setAddedId] = useState<string | null>(null);
  const { submit, isPending } = useResultMutation({
    run: addTracker,
    onSuccess: ({ id }) => setAddedId(id),
    onError: (error) => {
      if (error.textKey === 'serverError.imei-in-use')
        setErrors({ imei: error });
      else toasts.showError(error);
    },
  });

  function handleSubmit(): void {
    const fields = trackerCreationSchema.safeParse({ imei, name, icon });
    const issues = fields.error && z.flattenError(fields.error).fieldErrors;
    setErrors({
      imei: issues?.imei && { textKey: 'tracker.error.imei' },
      name: issues?.name && { textKey: 'account.error.invalidName' },
    });
    if (fields.success) submit(fields.data);
  }

  if (addedId !== null) {
    return (
      <Redirect href={{ pathname: '/tracker', params: { id: addedId } }} />
    );
  }
  return (
    <>
      <Text color="secondaryText">{t('tracker.add.introduction')}</Text>
      <Card isPadded>
        <TextField
          label={t('tracker.imei')}
          hint={t('tracker.imei.hint')}
          keyboardType="number-pad"
          value={imei}
          error={errors.imei}
          onChangeText={(text) => {
            setImei(text);
            setErrors({ name: errors.name });
          }}
        />
        <TextField
          label={t('tracker.name')}
          maxLength={MAX_NAME_LENGTH}
          value={name}
          error={errors.name}
          onChangeText={(text) => {
            setName(text);
            setErrors({ imei: errors.imei });
          }}
        />
        <SectionLabel
          text={`${t('tracker.icon')} · ${t(`tracker.icon.${icon}`)}`}
        />
        <IconPicker selectedIcon={icon} onChange={setIcon} />
      </Card>
      <Button
        label={t('common.save')}
        isPending={isPending}
        onPress={handleSubmit}
      />
      {(imei !== '' || name !== '') && <DiscardGuard />}
    </>
  );
}
