import { noop } from 'es-toolkit';

import type { Billing, StorePrices, StorePurchase } from '../src/device/billing';
import { showDevPrompt } from './dev-prompt';

const PROMPT_TITLE = 'Test store';

const PRICES: StorePrices = {
  month: { displayPrice: '$4.99', amount: 4.99, currency: 'USD' },
  year: { displayPrice: '$39.99', amount: 39.99, currency: 'USD' },
};

/** A store that asks how each payment ends. It keeps its purchases until the app restarts. */
export function createFakeBilling(): Billing {
  const purchases: StorePurchase[] = [];
  let restoredPurchases: StorePurchase[] = [];

  return {
    store: 'app-store',

    fetchPrices: () => Promise.resolve(PRICES),

    async charge(period, purchaserId) {
      const message = `${PRICES[period].displayPrice} a ${period}. No real payment is made.`;
      const choices = ['Approve', 'Decline', 'Leave pending', 'Cancel'];
      switch (await showDevPrompt({ title: PROMPT_TITLE, message, choices })) {
        case 'Approve': {
          // The dev API's fake verifier accepts this JSON.
          const purchaseToken = JSON.stringify({ purchaserId, period, purchasedAt: new Date() });
          const purchase = { purchaseToken, finishPurchase: () => Promise.resolve() };
          purchases.push(purchase);
          return { status: 'purchased', purchase };
        }
        case 'Decline':
          return { status: 'declined' };
        case 'Leave pending':
          return { status: 'pending' };
        default:
          return { status: 'canceled' };
      }
    },

    listPurchases: () => Promise.resolve(restoredPurchases),

    restorePurchases() {
      restoredPurchases = [...purchases];
      return Promise.resolve();
    },

    subscribeToPurchases: () => noop,

    async openSubscriptionSettings() {
      const message = "A release build opens the store's subscription settings here.";
      await showDevPrompt({ title: PROMPT_TITLE, message, choices: ['Close'] });
    },
  };
}
