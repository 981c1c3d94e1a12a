import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { getEditorPath } from './navigation';
import { useDependencies } from '../contexts/DependenciesContext';

/** Returns a function that opens Scan for a new deal, once however often it is called. */
export function useNewDeal(): () => void {
  const { createUuid } = useDependencies();
  const hasStartedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      hasStartedRef.current = false;
    }, []),
  );

  return function startNewDeal() {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    router.push(getEditorPath(createUuid(), 'scan'));
  };
}
