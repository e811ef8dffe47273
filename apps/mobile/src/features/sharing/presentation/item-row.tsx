import { OBJECT_COLORS } from '@northing/design';
import type { ExchangeObject, ExchangeRoute } from '@northing/formats';
import { formatCoordinate } from '@northing/geo';
import Footprints from 'lucide-react-native/icons/footprints';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { ListRow } from '@/core/components/list-row';
import { preventAngleWrapping } from '@/core/i18n/prevent-angle-wrapping';
import { formatCount, t } from '@/core/i18n/translate';
import { ObjectBadge } from '@/features/objects/presentation/object-badge';
import { useSetting } from '@/features/settings/presentation/settings-context';
import type { TrackSummary } from '@/features/tracks/domain/track';

export type ListedItem =
  ExchangeObject | ExchangeRoute | Pick<TrackSummary, 'name' | 'pointCount'>;

interface ItemRowProps<Item> {
  readonly item: Item;
  readonly trailing?: ReactNode;
}

export function ItemRow({
  item,
  trailing,
}: ItemRowProps<ListedItem>): ReactNode {
  if ('coords' in item) return <ObjectRow item={item} trailing={trailing} />;

  return 'waypoints' in item ? (
    <ListRow
      title={item.name}
      subtitle={`${t('sharing.route')} · ${formatCount('routes.waypointCount', item.waypoints.length)}`}
      leading={<IconBadge icon={RouteIcon} color="route" />}
      trailing={trailing}
    />
  ) : (
    <ListRow
      title={item.name}
      subtitle={`${t('sharing.track')} · ${formatCount('sharing.pointCount', item.pointCount)}`}
      leading={<IconBadge icon={Footprints} color="track" />}
      trailing={trailing}
    />
  );
}

function ObjectRow({
  item,
  trailing,
}: ItemRowProps<ExchangeObject>): ReactNode {
  const coordFormat = useSetting('coordFormat');
  const { kind, name, symbol, colour, coords } = item;
  const position = coords[0]
    ? preventAngleWrapping(formatCoordinate(coords[0], coordFormat))
    : t('objects.positionUnknown');
  const shape = `${t(`objects.kind.${kind}`)} · ${formatCount('sharing.pointCount', coords.length)}`;

  return (
    <ListRow
      title={name}
      subtitle={kind === 'point' ? position : shape}
      leading={
        <ObjectBadge
          object={{ symbol, colour: colour ?? OBJECT_COLORS.green }}
        />
      }
      trailing={trailing}
    />
  );
}
