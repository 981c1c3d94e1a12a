import { Button, IconTile, MessageView, ScrollScreen } from '../components/ui';
import { navigateHome } from '../hooks/navigation';
import { useTranslations } from '../hooks/useTranslations';

export function NotFoundScreen() {
  const t = useTranslations();
  return (
    <ScrollScreen
      header={null}
      footer={<Button label={t.errors.goToDeals} onPress={navigateHome} />}
    >
      <MessageView
        graphic={<IconTile icon="compass-outline" size={72} />}
        title={t.errors.notFoundTitle}
        message={t.errors.notFoundMessage}
      />
    </ScrollScreen>
  );
}
