import { useServices } from '../contexts/ServicesContext';
import { purchaseProduct, restoreLatestPurchase } from '../services/purchases';
import { useApiList, useApiMutation, useApiQuery } from './requests';

const PURCHASE_OPTIONS = { invalidates: ['library', 'me'] };

export function usePacks() {
  return useApiList({ queryKey: ['packs'], path: '/packs' });
}

export function usePendingOrders() {
  return useApiList({ queryKey: ['library', 'orders'], path: '/orders' });
}

export function useOrder(id) {
  return useApiQuery({
    queryKey: ['library', 'orders', id],
    path: '/orders/{id}',
    params: { path: { id } },
  });
}

export function usePurchaseProduct() {
  const { billing } = useServices();
  return useApiMutation(
    (api, fields) => purchaseProduct({ api, billing }, fields),
    PURCHASE_OPTIONS
  );
}

export function useRestorePurchase() {
  const { billing } = useServices();
  return useApiMutation((api) => restoreLatestPurchase({ api, billing }), PURCHASE_OPTIONS);
}

export function useCancelOrder() {
  return useApiMutation(
    (api, id) => api.post('/orders/{id}/cancel', { params: { path: { id } } }),
    { invalidates: ['library'] }
  );
}

export function useRefundOrder() {
  return useApiMutation(
    (api, id) => api.post('/orders/{id}/refund', { params: { path: { id } } }),
    { invalidates: ['products', 'wallet'] }
  );
}

export function useSales(id) {
  return useApiList({
    queryKey: ['products', id, 'sales'],
    path: '/products/{id}/sales',
    params: { path: { id } },
  });
}
