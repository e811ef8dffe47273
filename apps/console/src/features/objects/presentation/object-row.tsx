import type { MapObject } from '@northing/protocol';
import { describeGeometry } from '@northing/text';
import { type ReactNode, useMemo } from 'react';

import { ListRow } from '../../../core/components/list-row';
import { useSettings } from '../../../core/core-context';
import { t } from '../../../core/i18n/translate';
import { showPositions } from '../../../core/map/map-camera';
import { useMap } from '../../../core/map/map-context';
import { getObjectType } from '../domain/object-type';
import { useEditor, useEditorState } from './editor-context';
import { ObjectBadge } from './object-badge';

/** Returns a function that opens an object and moves the map to it. */
export function useShowObject(): (object: MapObject) => void {
  const map = useMap();
  const editor = useEditor();
  return (object) => {
    editor.openObject(object);
    showPositions(map, object.coords);
  };
}

interface ObjectRowProps {
  readonly object: MapObject;
  readonly trailing?: ReactNode;
  readonly onClick?: () => void;
}

export function ObjectRow({ object, ...props }: ObjectRowProps): ReactNode {
  const settings = useSettings();
  const isSelected = useEditorState(
    ({ draft }) => draft?.object.id === object.id
  );
  const size = useMemo(
    () => describeGeometry(object, settings),
    [object, settings]
  );

  return (
    <ListRow
      leading={<ObjectBadge symbol={object.symbol} colour={object.colour} />}
      title={object.name}
      subtitle={`${t(`objects.kind.${getObjectType(object)}`)} · ${size}`}
      isSelected={isSelected}
      {...props}
    />
  );
}
