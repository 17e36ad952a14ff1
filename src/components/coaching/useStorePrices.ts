import { getProductId, isFreePlan, listPaidPrices, type PlanPrice } from '@sorrel/domain';
import { useEffect, useState } from 'react';

import type { BillingProduct } from '@/services/billing/Billing';
import { useServices } from '@/services/ServicesContext';

import { formatListPrice } from './formatCoaching';

const PRODUCT_IDS = listPaidPrices().map(getProductId);

interface StorePrices {
  /** Returns the store's localized price, or the list price while the store has given none. */
  formatPrice: (price: PlanPrice) => string;
  isUnavailable: (price: PlanPrice) => boolean;
}

export function useStorePrices(): StorePrices {
  const { billing, crashReporter } = useServices();
  const [products, setProducts] = useState<BillingProduct[]>();
  useEffect(() => {
    billing
      .listProducts(PRODUCT_IDS)
      .then(setProducts, (error) => crashReporter.recordError(error));
  }, [billing, crashReporter]);

  const findProduct = (price: PlanPrice): BillingProduct | undefined =>
    products?.find(({ productId }) => productId === getProductId(price));
  return {
    formatPrice: (price) => findProduct(price)?.displayPrice ?? formatListPrice(price),
    isUnavailable: (price) => !isFreePlan(price) && products !== undefined && !findProduct(price),
  };
}
