import { formatInteger } from '@northing/geo';

import { en } from './en';

export type TextKey = keyof typeof en;
export type TextValues = Readonly<Record<string, string | number>>;

type PluralKey<Key = TextKey> = Key extends `${infer Stem}.one` ? Stem : never;

/** Returns the text for `key`, with each `{name}` replaced from `values`. */
export function t(key: TextKey, values: TextValues = {}): string {
  return en[key].replace(/\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder)
  );
}

/** Returns the text `<key>.one` or `<key>.other`, with `{count}` replaced. */
export function formatCount(key: PluralKey, count: number): string {
  return t(`${key}.${count === 1 ? 'one' : 'other'}`, {
    count: formatInteger(count),
  });
}
