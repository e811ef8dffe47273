import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { t } from '@/core/i18n/translate';

import { DisplayNameForm } from '../display-name-form';

export function DisplayNameRow({ name }: { readonly name: string }): ReactNode {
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
    <DisplayNameForm
      initialName={name}
      cancelLabel={t('common.cancel')}
      onDone={() => setIsEditing(false)}
    />
  );
}
