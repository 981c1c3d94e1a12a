import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef } from 'react';

import { navigateBack } from '../navigation';
import { usePdfAllowanceQuery } from './usePdfAllowance';

/** With `?origin=pdf`, returns to the screen that requested a PDF as soon as the user is Pro. */
export function usePaywall() {
  const { origin } = useLocalSearchParams<{ origin?: string }>();
  const allowanceQuery = usePdfAllowanceQuery();
  const hasReturnedRef = useRef(false);

  const isPdfWaiting = origin === 'pdf';
  // Data that another screen cached may predate the end of the offline grace.
  const isPro = allowanceQuery.isFetchedAfterMount && allowanceQuery.data?.isPro === true;

  // Only while focused: a late purchase must not close the terms opened above the Paywall instead.
  useFocusEffect(
    useCallback(() => {
      if (!isPdfWaiting || !isPro || hasReturnedRef.current) return;
      hasReturnedRef.current = true;
      navigateBack();
    }, [isPdfWaiting, isPro]),
  );

  return { allowanceQuery, isPdfWaiting };
}
