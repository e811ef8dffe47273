import { formatInteger } from '@northing/geo';

export type TextValues = Readonly<Record<string, string | number>>;

type PluralKey<Key> = Key extends `${infer Stem}.one` ? Stem : never;

interface Translator<Key extends string> {
  /** Returns the text for `key`, with each `{name}` replaced from `values`. */
  readonly t: (key: Key, values?: TextValues) => string;
  /** Returns the text `<key>.one` or `<key>.other`, with `{count}` replaced. */
  readonly formatCount: (key: PluralKey<Key>, count: number) => string;
}

export function createTranslator<Key extends string>(
  dictionary: Readonly<Record<Key, string>>
): Translator<Key> {
  const texts: Readonly<Record<string, string>> = dictionary;

  function formatText(key: string, values: TextValues = {}): string {
    return (texts[key] ?? key).replace(
      /\{(\w+)\}/g,
      (placeholder, name: string) => String(values[name] ?? placeholder)
    );
  }

  return {
    t: formatText,
    formatCount: (key, count) =>
      formatText(`${key}.${count === 1 ? 'one' : 'other'}`, {
        count: formatInteger(count),
      }),
  };
}
