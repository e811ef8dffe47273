import {
  type LucideIcon,
  MapPinIcon,
  MousePointer2Icon,
  PentagonIcon,
  RouteIcon,
  SplineIcon,
  Undo2Icon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button, IconButton } from '../../../core/components/button';
import { t } from '../../../core/i18n/translate';
import { useMap } from '../../../core/map/map-context';
import { useShortcut } from '../../../core/use-shortcut';
import {
  finishDrawing,
  hasEnoughVertices,
  moveInShapeHistory,
} from '../domain/draft';
import {
  getObjectType,
  OBJECT_TYPES,
  type ObjectType,
} from '../domain/object-type';
import { useEditor, useEditorState } from './editor-context';
import styles from './toolbar.module.css';
import { useUndo } from './use-undo';

const TOOLS: Record<ObjectType, { icon: LucideIcon; shortcut: string }> = {
  point: { icon: MapPinIcon, shortcut: 'P' },
  line: { icon: SplineIcon, shortcut: 'L' },
  area: { icon: PentagonIcon, shortcut: 'A' },
  route: { icon: RouteIcon, shortcut: 'R' },
};

export function Toolbar(): ReactNode {
  const map = useMap();
  const editor = useEditor();
  const activeType = useEditorState(({ draft }) =>
    draft?.isDrawing ? getObjectType(draft.object) : null
  );

  function leaveTool(): void {
    const { draft } = editor.store.getState();
    if (draft?.isDrawing && hasEnoughVertices(draft.object))
      editor.updateDraft(finishDrawing);
    else editor.closeDraft();
  }
  useShortcut('escape', { run: leaveTool, enableOnFormTags: true });

  return (
    <div role="group" aria-label={t('plan.tools')} className={styles.toolbar}>
      <ToolButton
        icon={MousePointer2Icon}
        shortcut="V"
        label={t('plan.select')}
        isActive={activeType === null}
        onSelect={leaveTool}
      />
      {OBJECT_TYPES.map((type) => (
        <ToolButton
          key={type}
          {...TOOLS[type]}
          label={t(`objects.kind.${type}`)}
          isActive={type === activeType}
          onSelect={() => {
            editor.createObject(type);
            map.getCanvas().focus();
          }}
        />
      ))}
      <UndoButton />
    </div>
  );
}

interface ToolButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly shortcut: string;
  readonly isActive: boolean;
  readonly onSelect: () => void;
}

function ToolButton({
  shortcut,
  isActive,
  onSelect,
  ...props
}: ToolButtonProps): ReactNode {
  useShortcut(shortcut, { run: onSelect });
  return (
    <Button
      {...props}
      variant="toggle"
      title={`${props.label} (${shortcut})`}
      aria-keyshortcuts={shortcut}
      aria-pressed={isActive}
      onClick={onSelect}
    />
  );
}

/** Undoes a change of the draft's shape, or without a draft the last save. */
function UndoButton(): ReactNode {
  const editor = useEditor();
  const { undoStep } = useUndo();
  const shapeIndex = useEditorState(({ draft }) => draft?.shapeIndex ?? null);
  const lastStep = useStore(editor.history.store, ({ steps }) => steps.at(-1));

  function undoChange(): void {
    if (shapeIndex !== null)
      editor.updateDraft((draft) => moveInShapeHistory(draft, -1));
    else if (lastStep) undoStep(lastStep);
  }
  useShortcut('mod+z', { run: undoChange });
  useShortcut('mod+shift+z', {
    run: () => editor.updateDraft((draft) => moveInShapeHistory(draft, 1)),
  });

  return (
    <IconButton
      icon={Undo2Icon}
      label={t('objects.vertex.undo')}
      disabled={shapeIndex === null ? !lastStep : shapeIndex === 0}
      onClick={undoChange}
    />
  );
}
