import {
  formatLicenceLink,
  type Order,
  signLicenceKey,
} from '@northing/protocol';

import type { Mail } from '../../core/mailer';
import type { OrderTerms } from './orders';

export function buildOrderMail(order: Order & OrderTerms): Mail {
  const isLicence = order.product === 'licence';
  return {
    to: order.email,
    subject: `Your Northing order ${order.reference}`,
    text: [
      isLicence
        ? 'You ordered the full version of Northing.'
        : `You ordered a ${order.monthCount}-month Northing subscription for your group.`,
      '',
      `To pay: ${order.price}`,
      `Reference: ${order.reference}`,
      '',
      order.paymentInstructions,
      '',
      isLicence
        ? 'We send your licence key to this address when the payment has arrived.'
        : 'We add the time to the subscription when the payment has arrived.',
      'If you did not order this, you can ignore this message.',
    ].join('\n'),
  };
}

export function buildLicenceMail(email: string, privateKey: string): Mail {
  const key = signLicenceKey(email, privateKey);
  return {
    to: email,
    subject: 'Your Northing licence key',
    text: [
      'Open this link on your phone to unlock the full version of Northing:',
      '',
      formatLicenceLink(key),
      '',
      'If the link does not open, copy this key. In Northing, open Buy features and tap Paste.',
      '',
      key,
      '',
      'Keep this message. The same key unlocks Northing on a new phone.',
    ].join('\n'),
  };
}

export function buildSubscriptionMail(
  email: string,
  { groupName, endsAt }: { groupName: string; endsAt: Date }
): Mail {
  const endDate = endsAt.toLocaleDateString('en-GB', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  return {
    to: email,
    subject: 'Your Northing subscription is active',
    text: `Your payment has arrived. The subscription of ${groupName} now runs until ${endDate}.`,
  };
}
