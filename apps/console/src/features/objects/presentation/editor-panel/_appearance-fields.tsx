import {
  AFFILIATIONS,
  getSymbolLabel,
  GLYPHS,
  listUnits,
  OBJECT_COLORS,
} from '@northing/design';
import { EMERGENCY_SYMBOL, type MapObject } from '@northing/protocol';
import type { ReactNode } from 'react';

import { SelectField } from '../../../../core/components/fields';
import { isTextKey, t } from '../../../../core/i18n/translate';
import { useEditor } from '../editor-context';
import { ObjectBadge } from '../object-badge';
import styles from './editor-panel.module.css';

/** These symbols change what an object is, so they are not offered. */
const RESERVED_SYMBOLS = ['route', 'track', EMERGENCY_SYMBOL];

const SYMBOLS = [...GLYPHS, ...AFFILIATIONS.flatMap(listUnits)]
  .map(({ symbol }): string => symbol)
  .filter((symbol) => !RESERVED_SYMBOLS.includes(symbol));

export function AppearanceFields({
  object,
}: {
  readonly object: MapObject;
}): ReactNode {
  const editor = useEditor();

  return (
    <>
      {!RESERVED_SYMBOLS.includes(object.symbol) && (
        <div className="row">
          <SelectField
            label={t('objects.picker.symbol')}
            value={object.symbol}
            options={[...new Set([...SYMBOLS, object.symbol])]}
            getLabel={getSymbolLabel}
            onChange={(symbol) => editor.updateFields({ symbol })}
          />
          <ObjectBadge symbol={object.symbol} colour={object.colour} />
        </div>
      )}
      <div
        role="radiogroup"
        aria-label={t('objects.field.color')}
        className={styles.colors}
      >
        {Object.entries(OBJECT_COLORS).map(([name, colour]) => {
          const textKey = `objects.color.${name}`;
          return (
            <input
              key={name}
              type="radio"
              name="colour"
              aria-label={isTextKey(textKey) ? t(textKey) : name}
              style={{ color: colour }}
              checked={colour === object.colour.toUpperCase()}
              onChange={() => editor.updateFields({ colour })}
            />
          );
        })}
      </div>
    </>
  );
}
