import type { MapObject } from '@northing/protocol';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { Sheet } from '@/core/components/sheet';
import { t } from '@/core/i18n/translate';

import { isDraftModified } from '../../domain/object-draft';
import { useEditorState, useObjectsFeature } from '../objects-context';
import { EditorActions } from './_editor-actions';
import { EditorFields } from './_editor-fields';
import { PositionPicker } from './_position-picker';
import { SymbolPicker } from './_symbol-picker';

interface ObjectEditorSheetProps {
  /** A typed coordinate was applied to the draft. */
  readonly onCoordinateEntered: () => void;
  readonly onSaved: (object: MapObject) => void;
}

export function ObjectEditorSheet({
  onCoordinateEntered,
  onSaved,
}: ObjectEditorSheetProps): ReactNode {
  const { requestClose } = useObjectsFeature().editor;
  const draft = useEditorState((state) => state.draft);
  const [picker, setPicker] = useState<'symbol' | 'position' | null>(null);
  if (draft === null) return null;

  const closePicker = (): void => setPicker(null);
  const mode = draft.original === null ? 'new' : 'edit';
  return (
    <>
      <Sheet
        title={t(
          picker ? `objects.picker.${picker}` : `objects.${mode}.${draft.kind}`
        )}
        isSwipeToCloseEnabled={picker === null && !isDraftModified(draft)}
        footer={
          picker === null && <EditorActions draft={draft} onSaved={onSaved} />
        }
        onClose={picker ? closePicker : requestClose}
      >
        {picker === 'symbol' && (
          <SymbolPicker draft={draft} onDone={closePicker} />
        )}
        {picker === 'position' && (
          <PositionPicker draft={draft} onDone={closePicker} />
        )}
        {picker === null && (
          <EditorFields
            draft={draft}
            onOpenPicker={setPicker}
            onCoordinateEntered={onCoordinateEntered}
          />
        )}
      </Sheet>
      <DiscardDialog />
    </>
  );
}

function DiscardDialog(): ReactNode {
  const { setDraft, cancelDiscard } = useObjectsFeature().editor;
  const request = useEditorState((state) => state.discardRequest);
  if (request === null) return null;

  return (
    <ConfirmDialog
      title={t('objects.discard.title')}
      message={t('objects.discard.message')}
      confirmLabel={t('objects.discard.confirm')}
      cancelLabel={t('objects.discard.cancel')}
      isDestructive
      onConfirm={() => setDraft(request.nextDraft)}
      onClose={cancelDiscard}
    />
  );
}
