import { useState } from 'react';

export interface IdSelection {
  readonly selectedIds: ReadonlySet<string>;
  readonly setSelected: (ids: readonly string[], isSelected: boolean) => void;
}

export function useIdSelection(): IdSelection {
  const [selectedIds, setSelectedIds] = useState(() => new Set<string>());

  function setSelected(ids: readonly string[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const id of ids) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    setSelectedIds(nextIds);
  }

  return { selectedIds, setSelected };
}
