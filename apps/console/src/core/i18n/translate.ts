import { createTranslator } from '@northing/text';

import { en } from './en';

export const { t, formatCount } = createTranslator(en);

export function isTextKey(key: string): key is keyof typeof en {
  return Object.hasOwn(en, key);
}
