import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { PDF_ALLOWANCE_QUERY_KEY } from './usePdfAllowance';
import { useDependencies } from '../../contexts/DependenciesContext';
import { handleStoreError } from '../../services/billing/storeRequest';
import { refreshEntitlement } from '../../services/billing/subscription';

/**
 * Refreshes the entitlement cache at launch, on return to the foreground and when the store
 * reports a change. Nothing waits for it.
 */
export function useEntitlementRefresh(): void {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();

  useEffect(() => {
    function startRefresh() {
      // The allowance is read again after a failure too, since the offline grace may have ended.
      void refreshEntitlement(dependencies)
        .catch(handleStoreError)
        .then(() => queryClient.invalidateQueries({ queryKey: PDF_ALLOWANCE_QUERY_KEY }));
    }

    const removeChangeListener = dependencies.billing.addChangeListener(startRefresh);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') startRefresh();
    });
    startRefresh();

    return () => {
      removeChangeListener();
      appStateSubscription.remove();
    };
  }, [dependencies, queryClient]);
}
