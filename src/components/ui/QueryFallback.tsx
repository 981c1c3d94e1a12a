import { Button } from './Button';
import { IconTile } from './IconTile';
import { LoadingView } from './LoadingView';
import { MessageView } from './MessageView';
import { useTranslations } from '../../hooks/useTranslations';

export interface QueryFallbackProps {
  query: { isError: boolean; refetch(): Promise<unknown> };
}

/** What a screen shows while `query` has no data: a spinner, or the failure with Retry. */
export function QueryFallback({ query }: QueryFallbackProps) {
  const t = useTranslations();
  if (!query.isError) return <LoadingView />;
  return (
    <MessageView
      graphic={<IconTile icon="alert-circle-outline" tone="error" size={72} />}
      title={t.errors.loadTitle}
      message={t.errors.loadMessage}
    >
      <Button label={t.common.retry} onPress={() => void query.refetch()} />
    </MessageView>
  );
}
