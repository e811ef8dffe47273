import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { SingleFieldForm } from '@/core/components/single-field-form';
import { t } from '@/core/i18n/translate';

import { useAccountFeature } from '../account-context';

export function DisplayNameRow({ name }: { readonly name: string }): ReactNode {
  const { renameAccount } = useAccountFeature();
  const [isEditing, setIsEditing] = useState(false);

  if (!isEditing) {
    return (
      <ListRow
        leading={<IconBadge icon={User} />}
        title={name}
        subtitle={t('account.displayName')}
        trailing={<Icon icon={Pencil} color="secondaryText" />}
        onPress={() => setIsEditing(true)}
      />
    );
  }
  return (
    <Card isPadded>
      <SingleFieldForm
        field={{
          label: t('account.displayName'),
          hint: t('account.displayNameHint'),
          autoComplete: 'name',
          autoFocus: true,
        }}
        initialText={name}
        submitLabel={t('common.save')}
        submit={renameAccount}
        onSuccess={() => setIsEditing(false)}
      />
      <Button
        variant="plain"
        label={t('common.cancel')}
        onPress={() => setIsEditing(false)}
      />
    </Card>
  );
}
