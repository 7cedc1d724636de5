import { useEffect, useState } from 'react';
import type { Product } from '@/services/purchases';
import { useServices } from '@/state/app-context';

const PRODUCT_FETCH_TIMEOUT_MS = 10_000;

export interface ProductsQuery {
  status: 'loading' | 'loaded' | 'unavailable';
  /** Empty until `status` is `loaded`. */
  products: readonly Product[];
  reloadProducts(): void;
}

export function useProducts(): ProductsQuery {
  const { purchases } = useServices();
  const [status, setStatus] = useState<ProductsQuery['status']>('loading');
  const [products, setProducts] = useState<readonly Product[]>([]);

  useEffect(() => {
    if (status !== 'loading') return;
    // A response after the timeout is ignored: it would replace "Try again" with Buy during a tap.
    let isCancelled = false;
    const timeoutId = setTimeout(() => setStatus('unavailable'), PRODUCT_FETCH_TIMEOUT_MS);

    async function loadProducts(): Promise<void> {
      const loadedProducts = await purchases.getProducts().catch(() => []);
      if (isCancelled) return;
      setProducts(loadedProducts);
      setStatus(loadedProducts.length > 0 ? 'loaded' : 'unavailable');
    }

    void loadProducts();
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, [purchases, status]);

  return { status, products, reloadProducts: () => setStatus('loading') };
}
