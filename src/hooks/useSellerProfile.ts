import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../contexts/DependenciesContext';
import { loadSellerProfile } from '../services/sellerProfile';

export function useSellerProfile() {
  const dependencies = useDependencies();
  return useQuery({ queryKey: ['sellerProfile'], queryFn: () => loadSellerProfile(dependencies) });
}
