import { sizes } from '@northing/design';
import { useVirtualizer } from '@tanstack/react-virtual';
import { type ReactNode, useRef } from 'react';

import styles from './virtual-list.module.css';

interface VirtualListProps<T> {
  readonly label: string;
  readonly items: readonly T[];
  readonly renderItem: (item: T) => ReactNode;
}

/** A scrolling list of `ListRow` that renders only the visible rows. */
export function VirtualList<T extends { readonly id: string }>({
  label,
  items,
  renderItem,
}: VirtualListProps<T>): ReactNode {
  const viewportRef = useRef<HTMLDivElement>(null);
  // eslint-disable-next-line react-hooks/incompatible-library -- The console does not use React Compiler.
  const virtualizer = useVirtualizer({
    count: items.length,
    getScrollElement: () => viewportRef.current,
    estimateSize: () => sizes.listRow,
    overscan: 3,
  });

  return (
    <div ref={viewportRef} className={styles.viewport} tabIndex={0}>
      <ul aria-label={label} style={{ height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ index, start }) => {
          const item = items[index];
          return (
            item && (
              <li
                key={item.id}
                aria-posinset={index + 1}
                aria-setsize={items.length}
                style={{ top: start }}
              >
                {renderItem(item)}
              </li>
            )
          );
        })}
      </ul>
    </div>
  );
}
