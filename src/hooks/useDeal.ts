import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useDependencies } from '../contexts/DependenciesContext';
import { findDeal } from '../services/dealStorage';

export function useRouteDealId(): string {
  return useLocalSearchParams<{ dealId: string }>().dealId;
}

/** `data` is null when no deal is stored with `dealId`. */
export function useDeal(dealId: string) {
  const dependencies = useDependencies();
  return useQuery({ queryKey: ['deal', dealId], queryFn: () => findDeal(dependencies, dealId) });
}
