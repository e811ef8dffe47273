import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../../core/use-required-context';
import { isDraftModified } from '../domain/draft';
import type { EditorState, ObjectEditor } from '../domain/object-editor';

export const EditorContext = createContext<ObjectEditor | null>(null);

export function useEditor(): ObjectEditor {
  return useRequiredContext(EditorContext);
}

export function useEditorState<T>(selector: (state: EditorState) => T): T {
  return useStore(useEditor().store, selector);
}

export function useIsDrawing(): boolean {
  return useEditorState(({ draft }) => draft?.isDrawing ?? false);
}

/** Whether a modified draft or a saved edit has not reached the server. */
export function useHasUnsentChanges(): boolean {
  const { pendingCountStore } = useEditor().history.objects;
  const hasPendingEdits = useStore(pendingCountStore, (count) => count > 0);
  const hasModifiedDraft = useEditorState(
    ({ draft }) => draft !== null && isDraftModified(draft)
  );
  return hasPendingEdits || hasModifiedDraft;
}
