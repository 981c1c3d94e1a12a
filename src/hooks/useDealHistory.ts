import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { groupDealsByMonth, NO_FILTER, type DealFilter } from '../domain/deal/dealList';
import {
  loadDealPage,
  loadDealTotals,
  loadSaleYears,
  type DealPage,
} from '../services/dealHistory';

/** `data` is empty when there is no deal. */
export function useSaleYears() {
  const dependencies = useDependencies();
  return useQuery({ queryKey: ['saleYears'], queryFn: () => loadSaleYears(dependencies) });
}

export function useDealHistory(saleYears: number[]) {
  const dependencies = useDependencies();
  const [chosenFilter, setChosenFilter] = useState(NO_FILTER);
  // Deleting a year's last deal removes its chip, and with it the filter.
  const saleYear = saleYears.find((year) => year === chosenFilter.saleYear) ?? null;
  const filter = { ...chosenFilter, saleYear };

  const pagesQuery = useInfiniteQuery({
    queryKey: ['dealPages', filter],
    queryFn: ({ pageParam }) => loadDealPage(dependencies, filter, pageParam),
    initialPageParam: null as DealPage['nextCursor'],
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const { data: totals } = useQuery({
    queryKey: ['dealTotals', filter],
    queryFn: () => loadDealTotals(dependencies, filter),
    placeholderData: keepPreviousData,
  });

  const pages = pagesQuery.data?.pages;
  const monthGroups = useMemo(
    () => groupDealsByMonth(pages?.flatMap((page) => page.deals) ?? []),
    [pages],
  );

  function loadNextPage() {
    if (pagesQuery.hasNextPage) void pagesQuery.fetchNextPage({ cancelRefetch: false });
  }

  function updateFilter(changes: Partial<DealFilter>) {
    setChosenFilter({ ...filter, ...changes });
  }

  return { filter, monthGroups, totals, pagesQuery, updateFilter, loadNextPage };
}
