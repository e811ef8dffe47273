import { account } from './account';
import { common } from './common';
import { exchange } from './exchange';
import { maps } from './maps';
import { objects } from './objects';
import { serverErrors } from './server-errors';

/** The texts that both the phone and the console show. */
export const sharedTexts = {
  ...account,
  ...common,
  ...exchange,
  ...maps,
  ...objects,
  ...serverErrors,
};
