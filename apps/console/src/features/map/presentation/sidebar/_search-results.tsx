import { formatCoordinate, type LatLon, parseCoordinate } from '@northing/geo';
import { filterBySearchText, normalizeSearchText } from '@northing/text';
import { CrosshairIcon, PlusIcon, SearchIcon } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';

import { Badge } from '../../../../core/components/badge';
import { Button } from '../../../../core/components/button';
import { EmptyState } from '../../../../core/components/empty-state';
import { ListRow } from '../../../../core/components/list-row';
import { VirtualList } from '../../../../core/components/virtual-list';
import { useSettings } from '../../../../core/core-context';
import { t } from '../../../../core/i18n/translate';
import { showPositions } from '../../../../core/map/map-camera';
import { useMap } from '../../../../core/map/map-context';
import { LabeledMarker } from '../../../../core/map/map-marker';
import { useAccount } from '../../../account/presentation/account-context';
import { useGroupObjects } from '../../../group/presentation/group-context';
import { useEditor } from '../../../objects/presentation/editor-context';
import {
  ObjectRow,
  useShowObject,
} from '../../../objects/presentation/object-row';
import { EntityRow } from '../../../team/presentation/entity-row';
import { useTeam } from '../../../team/presentation/team-context';
import { SEARCH_RESULTS_ID } from './_search-field';
import styles from './sidebar.module.css';

export function SearchResults({ text }: { readonly text: string }): ReactNode {
  const { entities } = useTeam();
  const objects = useGroupObjects();
  const showObject = useShowObject();
  const position = useMemo(() => parseCoordinate(text), [text]);

  const entries = useMemo(
    () =>
      [...entities, ...objects.values()].map((item) => ({
        id: item.id,
        item,
        searchText:
          'note' in item
            ? normalizeSearchText(`${item.name} ${item.note}`)
            : item.searchText,
      })),
    [entities, objects]
  );
  const matches = useMemo(
    () => filterBySearchText(entries, text),
    [entries, text]
  );

  if (position.isErr() && matches.length === 0) {
    const { code } = position.error;
    return (
      <EmptyState
        icon={SearchIcon}
        title={t('objects.list.noMatch.title')}
        message={t(
          code === 'no-coordinate'
            ? 'search.noMatch'
            : `objects.coordinateError.${code}`
        )}
      />
    );
  }
  return (
    <div id={SEARCH_RESULTS_ID} className={styles.body}>
      {position.isOk() && <CoordinateResult position={position.value} />}
      {matches.length > 0 && (
        <VirtualList
          label={t('search.results')}
          items={matches}
          renderItem={({ item }) =>
            'kind' in item ? (
              <ObjectRow object={item} onClick={() => showObject(item)} />
            ) : (
              <EntityRow entity={item} />
            )
          }
        />
      )}
    </div>
  );
}

function CoordinateResult({
  position,
}: {
  readonly position: LatLon;
}): ReactNode {
  const map = useMap();
  const editor = useEditor();
  const { coordFormat } = useSettings();
  const coordinate = formatCoordinate(position, coordFormat);
  const badge = (
    <Badge fillColor="var(--color-text)" color="var(--color-card)">
      <CrosshairIcon />
    </Badge>
  );

  function addPoint(): void {
    editor.createObject('point', position);
    showPositions(map, [position]);
  }

  return (
    <div className={styles.coordinateResult}>
      <ListRow
        leading={badge}
        title={coordinate}
        subtitle={formatCoordinate(
          position,
          coordFormat === 'mgrs' ? 'decimal' : 'mgrs'
        )}
        onClick={() => showPositions(map, [position])}
      />
      <Button
        variant="secondary"
        icon={PlusIcon}
        label={t('search.addPoint')}
        disabled={!useAccount().subscriptionActive}
        onClick={addPoint}
      />
      <LabeledMarker position={position} level="selection" name={coordinate}>
        {badge}
      </LabeledMarker>
    </div>
  );
}
