import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { SegmentedControl } from '@/core/components/segmented-control';
import { TextField } from '@/core/components/text-field';
import { t } from '@/core/i18n/translate';

import { setKind } from '../../domain/edit-vertices';
import type { ObjectDraft } from '../../domain/object-draft';
import { useEditorState, useObjectsFeature } from '../objects-context';
import { ColorOptions } from './_color-options';
import { PublishSwitch } from './_publish-switch';
import { SymbolShortcuts } from './_symbol-shortcuts';
import { VertexField } from './_vertex-field';
import { VertexStepper } from './_vertex-stepper';

const KINDS = ['point', 'line', 'area'] as const;

interface EditorFieldsProps {
  readonly draft: ObjectDraft;
  readonly onOpenPicker: (picker: 'symbol' | 'position') => void;
  readonly onCoordinateEntered: () => void;
}

export function EditorFields({
  draft,
  onOpenPicker,
  onCoordinateEntered,
}: EditorFieldsProps): ReactNode {
  const { setFields, updateDraft } = useObjectsFeature().editor;
  const errors = useEditorState((state) => state.errors);

  return (
    <>
      <SegmentedControl
        label={t('objects.field.kind')}
        values={KINDS}
        selectedValue={draft.kind}
        getLabel={(kind) => t(`objects.kind.${kind}`)}
        onChange={(kind) => updateDraft((current) => setKind(current, kind))}
      />
      <TextField
        Input={BottomSheetTextInput}
        label={t('objects.field.name')}
        value={draft.name}
        placeholder={draft.original?.name ?? t('objects.field.optional')}
        error={errors.name}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(name) => setFields({ name })}
      />
      <VertexField
        draft={draft}
        onEntered={onCoordinateEntered}
        onOpenPicker={() => onOpenPicker('position')}
      />
      {draft.kind !== 'point' && (
        <VertexStepper
          draft={draft}
          onOpenPicker={() => onOpenPicker('position')}
        />
      )}
      <SymbolShortcuts
        draft={draft}
        onOpenPicker={() => onOpenPicker('symbol')}
      />
      <ColorOptions
        selectedColor={draft.colour}
        onChange={(colour) => setFields({ colour })}
      />
      <TextField
        Input={BottomSheetTextInput}
        label={t('objects.field.note')}
        value={draft.note}
        placeholder={t('objects.field.optional')}
        error={errors.note}
        multiline
        onChangeText={(note) => setFields({ note })}
      />
      <PublishSwitch draft={draft} />
    </>
  );
}
