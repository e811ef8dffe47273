import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { SectionLabel } from '@/core/components/section-label';
import { SingleFieldForm } from '@/core/components/single-field-form';
import { t } from '@/core/i18n/translate';

import { useGroupFeature } from '../group-context';

export function EnrolmentForms({
  onEnrolled,
}: {
  readonly onEnrolled: () => void;
}): ReactNode {
  const { joinGroup, createGroup } = useGroupFeature();
  return (
    <>
      <SectionLabel text={t('group.joinTitle')} />
      <Card isPadded>
        <SingleFieldForm
          field={{
            label: t('group.inviteCode'),
            hint: t('group.inviteCodeHint'),
            autoCapitalize: 'characters',
          }}
          submitLabel={t('group.join')}
          submit={joinGroup}
          onSuccess={onEnrolled}
        />
      </Card>
      <SectionLabel text={t('group.createTitle')} />
      <Card isPadded>
        <SingleFieldForm
          field={{ label: t('group.name'), autoCapitalize: 'words' }}
          submitLabel={t('group.create')}
          submitVariant="secondary"
          submit={createGroup}
          onSuccess={onEnrolled}
        />
      </Card>
    </>
  );
}
