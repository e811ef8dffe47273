import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../../core/use-required-context';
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
