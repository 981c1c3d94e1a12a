import { ScreenHeader, ScrollScreen } from '../components/ui';
import { QueryFallback, type QueryFallbackProps } from '../components/ui/QueryFallback';

/** Stands for a screen whose data is loading or failed to load. */
export function PendingScreen({ title, query }: QueryFallbackProps & { title?: string }) {
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}
