import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { UncostedDeal } from '../../domain/report/taxReport';
import { loadUncostedDeals } from '../../services/report/taxReport';

export function useUncostedDeals(year: number): UseQueryResult<UncostedDeal[]> {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['uncostedDeals', year],
    queryFn: () => loadUncostedDeals(dependencies, year),
  });
}
