import { useEffect, useState } from 'react';

import { useServices } from '../../shared/hooks/useServices';

/** Loads the products on sale. `products` is null while loading, and empty if none is available. */
export function useProducts() {
  const { billing } = useServices();
  const [products, setProducts] = useState(null);
  const isLoading = products === null;

  useEffect(() => {
    if (isLoading) {
      billing.getProducts().then(setProducts);
    }
  }, [billing, isLoading]);

  return { products, reloadProducts: () => setProducts(null) };
}
