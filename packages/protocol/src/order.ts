import { z } from 'zod';

import { emailSchema } from './account';

const MAX_SUBSCRIPTION_MONTH_COUNT = 36;

/** The operator's price texts. `null` means that the product is not sold. */
export const pricesSchema = z.object({
  licence: z.string().nullable(),
  subscriptionMonth: z.string().nullable(),
});
export type Prices = Readonly<z.infer<typeof pricesSchema>>;

export const licenceRequestSchema = z.object({ email: emailSchema });

export const subscriptionOrderRequestSchema = z.object({
  monthCount: z.int().min(1).max(MAX_SUBSCRIPTION_MONTH_COUNT),
});

export const orderSchema = z.object({
  reference: z.string(),
  price: z.string(),
  paymentInstructions: z.string(),
});
export type Order = Readonly<z.infer<typeof orderSchema>>;
