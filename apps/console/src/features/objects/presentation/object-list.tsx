import { sizes } from '@northing/design';
import { ClockIcon, MapPinIcon } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';

import { EmptyState } from '../../../core/components/empty-state';
import { VirtualList } from '../../../core/components/virtual-list';
import { t } from '../../../core/i18n/translate';
import { useGroupObjects } from '../../group/presentation/group-context';
import { ObjectRow, useShowObject } from './object-row';

export function ObjectList(): ReactNode {
  const objects = useGroupObjects();
  const showObject = useShowObject();
  // The store holds them in the order of their arrival.
  const newestFirst = useMemo(() => [...objects.values()].reverse(), [objects]);

  if (objects.size === 0) {
    return (
      <EmptyState
        icon={MapPinIcon}
        title={t('plan.empty.title')}
        message={t('plan.empty.message')}
      />
    );
  }
  return (
    <VirtualList
      label={t('objects.title')}
      items={newestFirst}
      renderItem={(object) => (
        <ObjectRow
          object={object}
          trailing={
            object.updatedBy === null && (
              <ClockIcon
                role="img"
                aria-label={t('publish.waiting')}
                size={sizes.smallIcon}
                className="warning"
              />
            )
          }
          onClick={() => showObject(object)}
        />
      )}
    />
  );
}
