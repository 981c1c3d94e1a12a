import { Button, IconTile, MessageView, ScrollScreen } from '../components/ui';
import { useTranslations } from '../hooks/useTranslations';

export function DatabaseErrorScreen({ onRetry }: { onRetry: () => void }) {
  const t = useTranslations();
  return (
    <ScrollScreen header={null} footer={<Button label={t.common.retry} onPress={onRetry} />}>
      <MessageView
        graphic={<IconTile icon="server-outline" tone="error" size={72} />}
        title={t.errors.databaseTitle}
        message={t.errors.databaseMessage}
      />
    </ScrollScreen>
  );
}
