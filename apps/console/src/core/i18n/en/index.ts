import { sharedTexts } from '@northing/text';

import { commonTexts } from './common';
import { manageTexts } from './manage';
import { monitorTexts } from './monitor';
import { planTexts } from './plan';

/** Every text that a user sees. */
export const en = {
  ...sharedTexts,
  ...commonTexts,
  ...manageTexts,
  ...monitorTexts,
  ...planTexts,
};
