import { parseInviteLink } from '@northing/client';
import { router } from 'expo-router';
import { ok } from 'neverthrow';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { SectionLabel } from '@/core/components/section-label';
import { SingleFieldForm } from '@/core/components/single-field-form';
import type { AppResult } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';

import { useGroupFeature } from '../group-context';
import { openJoinScreen, ScanInviteButton } from './_scan-invite-button';

export function EnrolmentForms(): ReactNode {
  const { joinGroup, createGroup } = useGroupFeature();

  /** A pasted link names its own server, which the user must confirm. */
  async function submitInvite(text: string): AppResult {
    const invite = parseInviteLink(text);
    if (invite.isOk()) return ok(openJoinScreen(invite.value));
    return (await joinGroup(text)).map(openSharingPrompt);
  }

  return (
    <>
      <SectionLabel text={t('group.joinTitle')} />
      <Card isPadded>
        <ScanInviteButton />
        <SingleFieldForm
          field={{
            label: t('group.inviteCode'),
            hint: t('group.inviteCodeHint'),
            autoCapitalize: 'characters',
          }}
          submitLabel={t('group.join')}
          submitVariant="secondary"
          submit={submitInvite}
        />
      </Card>
      <SectionLabel text={t('group.createTitle')} />
      <Card isPadded>
        <SingleFieldForm
          field={{ label: t('group.name'), autoCapitalize: 'words' }}
          submitLabel={t('group.create')}
          submitVariant="secondary"
          submit={createGroup}
          onSuccess={openSharingPrompt}
        />
      </Card>
    </>
  );
}

function openSharingPrompt(): void {
  router.setParams({ joined: 'true' });
}
