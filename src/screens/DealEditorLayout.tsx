import { useState } from 'react';

import { NotFoundScreen } from './NotFoundScreen';
import { PendingScreen } from './PendingScreen';
import { EditorExitGuard } from '../components/editor/EditorExitGuard';
import { StackNavigator } from '../components/StackNavigator';
import { DealEditorContext } from '../contexts/DealEditorContext';
import { createDeal } from '../domain/deal/createDeal';
import { isValidDealId } from '../domain/deal/dealFiles';
import type { Deal } from '../domain/deal/types';
import { useDeal, useRouteDealId } from '../hooks/useDeal';
import { createDealEditorStore } from '../stores/dealEditorStore';

function DealEditor({ dealId, storedDeal }: { dealId: string; storedDeal: Deal | null }) {
  const [store] = useState(() =>
    createDealEditorStore(storedDeal ?? createDeal(dealId, new Date())),
  );
  return (
    <DealEditorContext value={store}>
      <StackNavigator />
      <EditorExitGuard />
    </DealEditorContext>
  );
}

/** Holds the form for the steps of one deal. An id that is not stored starts a new deal. */
export function DealEditorLayout() {
  const dealId = useRouteDealId();
  const dealQuery = useDeal(dealId);
  if (!isValidDealId(dealId)) return <NotFoundScreen />;
  // A cached deal could be stale, and the form reads it only once.
  if (dealQuery.data === undefined || !dealQuery.isFetchedAfterMount)
    return <PendingScreen query={dealQuery} />;
  return <DealEditor key={dealId} dealId={dealId} storedDeal={dealQuery.data} />;
}
