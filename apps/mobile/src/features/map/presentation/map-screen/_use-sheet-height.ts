import { useCallback, useContext, useState } from 'react';

import { SheetHeightContext } from '@/core/components/sheet';

interface SheetHeight {
  /** 0 until the sheet is laid out. Only then does the map have its padding. */
  readonly sheetHeight: number;
  /** The value for a `SheetHeightContext` around the sheet. */
  readonly handleHeight: (height: number) => void;
}

/** Observes the height that a sheet reports to the map screen. */
export function useSheetHeight(): SheetHeight {
  const reportHeight = useContext(SheetHeightContext);
  const [sheetHeight, setSheetHeight] = useState(0);
  const handleHeight = useCallback(
    (height: number) => {
      setSheetHeight(height);
      reportHeight?.(height);
    },
    [reportHeight]
  );
  return { sheetHeight, handleHeight };
}
