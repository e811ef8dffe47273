import {
  resolveTrackerIcon,
  TRACKER_ICONS,
  type TrackerCreation,
  trackerCreationSchema,
} from '@northing/protocol';
import { PlusIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { Button } from '../../../../core/components/button';
import { DialogActions } from '../../../../core/components/dialog';
import { SelectField, TextField } from '../../../../core/components/fields';
import { Form } from '../../../../core/components/form';
import { t } from '../../../../core/i18n/translate';
import { MEMBERSHIP_QUERY_KEY } from '../../../../core/server-calls/create-query-client';
import { useApiMutation } from '../../../../core/server-calls/use-api-mutation';
import styles from './manage-screen.module.css';

const EMPTY_FIELDS: TrackerCreation = { imei: '', name: '', icon: 'truck' };

export function TrackerForm(): ReactNode {
  const [fields, setFields] = useState(EMPTY_FIELDS);
  const [errors, setErrors] = useState<{ imei?: string; name?: string }>({});
  const { mutate, isPending } = useApiMutation({
    call: (api, body: TrackerCreation) => api.addTracker(body),
    queryKey: MEMBERSHIP_QUERY_KEY,
    onSuccess: () => setFields(EMPTY_FIELDS),
    onError: ({ message }) => setErrors({ imei: message }),
  });

  function submitFields(): void {
    const result = trackerCreationSchema.safeParse(fields);
    const { imei, name } = result.error
      ? z.flattenError(result.error).fieldErrors
      : {};
    setErrors({
      imei: imei && t('tracker.error.imei'),
      name: name && t('account.error.invalidName'),
    });
    if (result.success) mutate(result.data);
  }

  return (
    <Form className="card stack" onSubmit={submitFields}>
      <h3>{t('trackerList.new')}</h3>
      <div className={styles.columns}>
        <TextField
          label={t('tracker.imei')}
          inputMode="numeric"
          value={fields.imei}
          error={errors.imei}
          onChange={(imei) => setFields({ ...fields, imei })}
        />
        <TextField
          label={t('objects.field.name')}
          value={fields.name}
          error={errors.name}
          onChange={(name) => setFields({ ...fields, name })}
        />
        <SelectField
          label={t('tracker.icon')}
          value={resolveTrackerIcon(fields.icon)}
          options={TRACKER_ICONS}
          getLabel={(icon) => t(`tracker.icon.${icon}`)}
          onChange={(icon) => setFields({ ...fields, icon })}
        />
      </div>
      <DialogActions>
        <Button
          type="submit"
          icon={PlusIcon}
          label={t('tracker.add')}
          isPending={isPending}
        />
      </DialogActions>
    </Form>
  );
}
