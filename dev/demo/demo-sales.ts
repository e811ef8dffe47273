/** This key pair is public, so a release must never be built with it. */
export const DEMO_SIGNING_KEYS = {
  privateKey: 'P1dPmMstvVQjwTvtYSacoXoDWgDGg6Q0p2nakghwlq0',
  publicKey: '931Hhs7GFDxUNPhizoZMla-yTcNLW3KQ3LbH_FKhvZQ',
};

export const DEMO_SALES_CONFIG = {
  LICENCE_PRIVATE_KEY: DEMO_SIGNING_KEYS.privateKey,
  LICENCE_PRICE: '39 EUR',
  SUBSCRIPTION_PRICE: '19 EUR',
  PAYMENT_INSTRUCTIONS:
    'Transfer the amount to Example Bank, account 0000 0000 0000. Give the reference as the message.',
};
