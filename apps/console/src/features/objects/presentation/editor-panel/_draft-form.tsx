import { formatAge } from '@northing/client';
import {
  type MapObject,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@northing/protocol';
import { describeGeometry } from '@northing/text';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../../../core/components/button';
import { DetailPanel } from '../../../../core/components/detail-panel';
import { Field, TextField } from '../../../../core/components/fields';
import { Form } from '../../../../core/components/form';
import { useSettings } from '../../../../core/core-context';
import { t } from '../../../../core/i18n/translate';
import { useShortcut } from '../../../../core/use-shortcut';
import type { GroupObject } from '../../../group/domain/group-objects';
import {
  useGroupSession,
  useSessionStatus,
} from '../../../group/presentation/group-context';
import { type Draft, hasEnoughVertices } from '../../domain/draft';
import type { DraftError } from '../../domain/object-editor';
import { getObjectType } from '../../domain/object-type';
import { useEditor } from '../editor-context';
import { AppearanceFields } from './_appearance-fields';
import { DeleteObjectButton } from './_delete-object-button';
import { useCoordinateInput } from './_use-coordinate-input';
import { VertexFields } from './_vertex-fields';
import styles from './editor-panel.module.css';

export function DraftForm({ draft }: { readonly draft: Draft }): ReactNode {
  const editor = useEditor();
  const { object } = draft;
  const saved = useStore(useGroupSession().objects.store, (objects) =>
    objects.get(object.id)
  );
  const summary = useDraftSummary(object, saved);
  const coordinateInput = useCoordinateInput(draft);
  const [error, setError] = useState<DraftError | null>(null);

  function saveDraft(): void {
    const appliedDraft = coordinateInput.applyText();
    if (appliedDraft) editor.saveDraft(appliedDraft).orTee(setError);
  }
  useShortcut('mod+s', { run: saveDraft, enableOnFormTags: true });

  return (
    <DetailPanel
      title={object.name.trim() || draft.original.name}
      summary={summary}
      onClose={() => editor.closeDraft()}
    >
      <Form className={styles.form} onSubmit={saveDraft}>
        <TextField
          label={t('objects.field.name')}
          maxLength={MAX_NAME_LENGTH}
          value={object.name}
          error={
            error === 'invalid-name' ? t('account.error.invalidName') : null
          }
          onChange={(name) => {
            setError(null);
            editor.updateFields({ name });
          }}
        />
        <Field label={t('objects.field.note')}>
          {(attributes) => (
            <textarea
              {...attributes}
              maxLength={MAX_NOTE_LENGTH}
              value={object.note}
              onChange={({ target }) =>
                editor.updateFields({ note: target.value })
              }
            />
          )}
        </Field>
        <VertexFields draft={draft} input={coordinateInput} />
        {error === 'too-few-vertices' && !hasEnoughVertices(object) && (
          <p role="alert" className="secondary danger">
            {t(`objects.error.tooFewVertices.${object.kind}`)}
          </p>
        )}
        <AppearanceFields object={object} />
        <div className={styles.actions}>
          {saved && <DeleteObjectButton object={saved} />}
          <Button
            type="submit"
            label={t('common.save')}
            title={t('plan.saveHint')}
          />
        </div>
      </Form>
    </DetailPanel>
  );
}

/** Returns, for example, `Area · 93.0 ha · Edited by Mira 4 min ago`. */
function useDraftSummary(
  object: MapObject,
  saved: GroupObject | undefined
): string {
  const settings = useSettings();
  const nowMs = useSessionStatus('nowMs');

  function describeVersion(): string {
    if (saved === undefined) return t('plan.notSaved');
    if (saved.updatedBy === null) return t('publish.waiting');
    return t('plan.editedBy', {
      name: saved.updatedBy,
      age: formatAge(nowMs - Date.parse(saved.updatedAt)),
    });
  }
  return [
    t(`objects.kind.${getObjectType(object)}`),
    ...(object.kind === 'point' ? [] : [describeGeometry(object, settings)]),
    describeVersion(),
  ].join(' · ');
}
