import { router } from 'expo-router';

import { version } from '../../package.json';
import { BackupRow } from '../components/records/BackupRow';
import { CsvExportRow } from '../components/records/CsvExportRow';
import { PreferenceRow } from '../components/settings/PreferenceRow';
import { ProfileRow } from '../components/settings/ProfileRow';
import { RestorePurchasesRow, SubscriptionRow } from '../components/settings/SubscriptionRows';
import { ListGroup, ListRow, ScreenHeader, ScrollScreen, Text } from '../components/ui';
import { useTranslations } from '../hooks/useTranslations';
import { APPEARANCE_PREFERENCES, LANGUAGE_PREFERENCES } from '../services/preferences';

export function SettingsScreen() {
  const t = useTranslations();
  return (
    <ScrollScreen header={<ScreenHeader title={t.settings.title} />}>
      <ListGroup>
        <ProfileRow />
      </ListGroup>
      <ListGroup>
        <SubscriptionRow />
        <RestorePurchasesRow />
      </ListGroup>
      <ListGroup>
        <CsvExportRow />
        <BackupRow />
      </ListGroup>
      <ListGroup>
        <PreferenceRow
          preferenceKey="appearance"
          icon="contrast"
          title={t.settings.appearance}
          values={APPEARANCE_PREFERENCES}
          labels={t.settings.appearances}
        />
        <PreferenceRow
          preferenceKey="language"
          icon="language-outline"
          title={t.settings.language}
          values={LANGUAGE_PREFERENCES}
          labels={t.settings.languages}
          note={t.settings.languageNote}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t.settings.legal}
          hasChevron
          onPress={() => router.navigate('/legal')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="trash-outline"
          title={t.settings.deleteAll}
          isDestructive
          onPress={() => router.navigate('/settings/delete-all')}
        />
      </ListGroup>
      <Text variant="caption" color="hint" align="center">
        {t.settings.version(version)}
      </Text>
    </ScrollScreen>
  );
}
