import type { ServerConfig } from '../../config';

export interface Offer {
  readonly price: string;
  readonly paymentInstructions: string;
}

/** `null` means that the product is not sold. */
interface Offers {
  readonly licence: Offer | null;
  readonly subscriptionMonth: Offer | null;
}

/** @throws {Error} If a price is set without what its orders need. */
export function readOffers(config: ServerConfig): Offers {
  function buildOffer(price: string | undefined): Offer | null {
    if (price === undefined) return null;
    if (config.PAYMENT_INSTRUCTIONS === undefined) {
      throw new Error('PAYMENT_INSTRUCTIONS must be set when a price is set');
    }
    return { price, paymentInstructions: config.PAYMENT_INSTRUCTIONS };
  }

  if (config.LICENCE_PRICE && !config.LICENCE_PRIVATE_KEY) {
    throw new Error(
      'LICENCE_PRIVATE_KEY must be set when LICENCE_PRICE is set'
    );
  }
  return {
    licence: buildOffer(config.LICENCE_PRICE),
    subscriptionMonth: buildOffer(config.SUBSCRIPTION_PRICE),
  };
}
