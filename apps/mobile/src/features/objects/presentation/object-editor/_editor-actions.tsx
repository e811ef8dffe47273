import { spacing } from '@northing/design';
import type { MapObject } from '@northing/protocol';
import ShareIcon from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Text } from '@/core/components/text';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { openShareScreen } from '@/core/navigation/open-share-screen';

import type { ObjectDraft } from '../../domain/object-draft';
import { useEditorState, useObjectsFeature } from '../objects-context';
import { useObjectDeletion } from '../use-object-deletion';

interface EditorActionsProps {
  readonly draft: ObjectDraft;
  readonly onSaved: (object: MapObject) => void;
}

export function EditorActions({
  draft,
  onSaved,
}: EditorActionsProps): ReactNode {
  const { toasts } = useCore();
  const { saveDraft } = useObjectsFeature().editor;
  const isSaving = useEditorState((state) => state.isSaving);
  const hasFieldError = useEditorState(({ errors }) =>
    Object.values(errors).some(Boolean)
  );

  async function saveObject(
    onSuccess: (object: MapObject) => void
  ): Promise<void> {
    const result = await saveDraft();
    if (result.isErr()) toasts.showError(result.error);
    else if (result.value !== null) onSuccess(result.value);
  }

  function shareObject(object: MapObject): void {
    onSaved(object);
    openShareScreen(object.id);
  }

  return (
    <>
      {/* The field's own message can be scrolled out of view. */}
      {hasFieldError && (
        <Text variant="secondary" color="danger">
          {t('objects.error.invalidField')}
        </Text>
      )}
      <View style={styles.row}>
        {draft.original !== null && <DeleteButton object={draft.original} />}
        <IconButton
          variant="square"
          icon={ShareIcon}
          label={t('share.saveAndShare')}
          onPress={() => saveObject(shareObject)}
        />
        <Button
          label={t('common.save')}
          isPending={isSaving}
          onPress={() => saveObject(onSaved)}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

function DeleteButton({ object }: { readonly object: MapObject }): ReactNode {
  const { requestDeletion, dialog } = useObjectDeletion(object);
  return (
    <>
      <IconButton
        variant="square"
        icon={Trash}
        color="danger"
        label={t('common.delete')}
        onPress={requestDeletion}
      />
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  saveButton: { flex: 1 },
});
