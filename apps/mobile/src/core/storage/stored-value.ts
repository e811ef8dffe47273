import { fromThrowable } from 'neverthrow';
import type { z } from 'zod';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** One JSON value in {@link KeyValueStorage}. */
export interface StoredValue<T> {
  /** Resolves with `defaultValue` if the value is missing or invalid. */
  readonly read: () => Promise<T>;
  readonly write: (value: T) => Promise<void>;
}

interface StoredValueOptions<T> {
  readonly key: string;
  readonly schema: z.ZodType<T>;
  readonly defaultValue: T;
}

export function createStoredValue<T>(
  storage: KeyValueStorage,
  { key, schema, defaultValue }: StoredValueOptions<T>
): StoredValue<T> {
  const parseValue = fromThrowable((json: string) =>
    schema.parse(JSON.parse(json))
  );
  return {
    read: async () => {
      const json = await storage.getItem(key);
      return json === null
        ? defaultValue
        : parseValue(json).unwrapOr(defaultValue);
    },
    write: (value) => storage.setItem(key, JSON.stringify(value)),
  };
}
