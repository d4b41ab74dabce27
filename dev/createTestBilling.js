import { createApiClient } from '../src/services/http/apiClient';

/**
 * Pays at the dev server's fake provider. Like a store's library, it remembers the latest payment.
 *
 * @param {(order: object) => Promise<'paid' | 'failed' | 'cancelled'>} requestOutcome
 * @returns {import('../src/services/purchases').Billing}
 */
export function createTestBilling({ apiUrl, fetch, tokenStore, keyValueStore }, requestOutcome) {
  const getReceiptKey = (userId) => `testBilling:${userId}`;

  return {
    async purchase(productId) {
      const { token, userId } = await tokenStore.readCredentials();
      const api = createApiClient({ apiUrl, fetch, token });
      const { items } = await api.get('/orders');
      const order = items.find((item) => item.productId === productId);
      const status = await requestOutcome(order);
      if (status !== 'paid') {
        return { status };
      }
      const { paymentRef } = await api.post('/dev/payments', { body: { orderId: order.id } });
      await keyValueStore.setItem(getReceiptKey(userId), paymentRef);
      return { status, paymentRef };
    },

    async restore() {
      const { userId } = await tokenStore.readCredentials();
      const paymentRef = await keyValueStore.getItem(getReceiptKey(userId));
      return paymentRef ? { status: 'paid', paymentRef } : { status: 'cancelled' };
    },
  };
}
