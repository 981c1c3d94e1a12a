import type { ErrorBoundaryProps } from 'expo-router';

import { Button, IconTile, MessageView, Notice, ScrollScreen } from '../components/ui';
import { useTranslations } from '../hooks/useTranslations';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const t = useTranslations();
  return (
    <ScrollScreen
      header={null}
      footer={<Button label={t.common.retry} onPress={() => void retry()} />}
    >
      <MessageView
        graphic={<IconTile icon="warning-outline" tone="error" size={72} />}
        title={t.errors.crashTitle}
        message={t.errors.crashMessage}
      >
        <Notice tone="neutral" title={t.errors.crashDetails} message={error.message} />
      </MessageView>
    </ScrollScreen>
  );
}
