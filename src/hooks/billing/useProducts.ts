import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../../contexts/DependenciesContext';
import { handleStoreError, raceStoreTimeout } from '../../services/billing/storeRequest';

/** Loads the plans once a Paywall visit. `products` is empty while loading and after a failure. */
export function useProducts() {
  const { billing } = useDependencies();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['products'],
    queryFn: () => raceStoreTimeout(billing.getProducts().catch(handleStoreError)),
    // Exempts the query from the invalidation that follows every action.
    staleTime: 'static',
  });
  return {
    products: Array.isArray(data) ? data : [],
    isLoadingProducts: isFetching,
    reloadProducts: () => void refetch(),
  };
}
