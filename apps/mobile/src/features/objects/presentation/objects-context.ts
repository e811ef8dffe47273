import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';

import type { ObjectsFeature } from '../create-objects-feature';
import type { EditorState } from '../domain/object-editor';
import type { ObjectsState } from '../domain/objects-store';

export const ObjectsContext = createContext<ObjectsFeature | null>(null);

export function useObjectsFeature(): ObjectsFeature {
  return useRequiredContext(ObjectsContext);
}

export function useObjectsState<T>(selector: (state: ObjectsState) => T): T {
  return useStore(useObjectsFeature().store, selector);
}

export function useEditorState<T>(selector: (state: EditorState) => T): T {
  return useStore(useObjectsFeature().editor.store, selector);
}
