import { router } from 'expo-router';

import { ListGroup, ListRow, ScreenHeader, ScrollScreen } from '../components/ui';
import { useTranslations } from '../hooks/useTranslations';

export function LegalScreen() {
  const { legal } = useTranslations();
  return (
    <ScrollScreen header={<ScreenHeader title={legal.title} />}>
      <ListGroup>
        <ListRow
          icon="lock-closed-outline"
          title={legal.privacy.title}
          subtitle={legal.privacy.summary}
          hasChevron
          onPress={() => router.navigate('/legal/privacy')}
        />
        <ListRow
          icon="document-text-outline"
          title={legal.terms.title}
          subtitle={legal.terms.summary}
          hasChevron
          onPress={() => router.navigate('/legal/terms')}
        />
        <ListRow
          icon="library-outline"
          title={legal.licensesTitle}
          subtitle={legal.licensesSummary}
          hasChevron
          onPress={() => router.navigate('/legal/licenses')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
