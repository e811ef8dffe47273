import { createTranslator } from '@northing/text';

import { en } from './en';

export type TextKey = keyof typeof en;

export const { t, formatCount } = createTranslator(en);
