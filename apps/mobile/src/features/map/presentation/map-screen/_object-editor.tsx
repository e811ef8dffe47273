import { sizes } from '@northing/design';
import { calculateBounds, fitCameraToBounds } from '@northing/geo';
import type { EditableFields } from '@northing/protocol';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { SheetHeightContext } from '@/core/components/sheet';
import { getDraftCoords } from '@/features/objects/domain/object-draft';
import { ObjectEditorSheet } from '@/features/objects/presentation/object-editor';
import {
  useEditorState,
  useObjectsFeature,
} from '@/features/objects/presentation/objects-context';

import { useCameraState, useMapFeature } from '../map-context';
import { useSheetHeight } from './_use-sheet-height';

const MARGIN = sizes.mapButton;

/** The editor's sheet, which keeps its object in the uncovered part of the map. */
export function ObjectEditor(): ReactNode {
  const { cameraController, setSelection } = useMapFeature();
  const { editor } = useObjectsFeature();
  const objectId = useEditorState(({ draft }) => draft?.original?.id);
  const { sheetHeight, handleHeight } = useSheetHeight();

  function fitObject(object: EditableFields | null): void {
    const bounds = object && calculateBounds(getDraftCoords(object));
    if (!bounds) return;

    const { camera, viewportSize } = cameraController.store.getState();
    const uncoveredHeight = viewportSize.height - sheetHeight - 2 * MARGIN;
    const size = {
      width: viewportSize.width - MARGIN,
      // If the form hides the map, the zoom suits the position picker instead.
      height:
        uncoveredHeight < MARGIN ? viewportSize.height / 2 : uncoveredHeight,
    };
    const minZoom = Math.min(camera.zoom, fitCameraToBounds(bounds, size).zoom);
    cameraController.fitFocus({ bounds, minZoom }, size);
  }

  const fitDraft = (): void => fitObject(editor.store.getState().draft);

  // The map has its padding only once the sheet has reported its height.
  const handleOpen = useEffectEvent(fitDraft);
  const isLaidOut = sheetHeight > 0;
  const isExpanded = useCameraState(
    ({ viewportSize }) => sheetHeight > viewportSize.height / 2
  );
  useEffect(() => {
    if (isLaidOut) handleOpen();
  }, [isLaidOut, isExpanded, objectId]);

  return (
    <SheetHeightContext value={handleHeight}>
      <ObjectEditorSheet
        onCoordinateEntered={fitDraft}
        onSaved={(object) => {
          setSelection({ type: 'object', id: object.id });
          if (object.kind === 'point') fitObject(object);
        }}
      />
    </SheetHeightContext>
  );
}
