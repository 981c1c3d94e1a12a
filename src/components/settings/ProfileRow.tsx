import { router } from 'expo-router';

import { getPartyName } from '../../domain/deal/party';
import { joinNonEmpty } from '../../domain/text';
import { useSellerProfile } from '../../hooks/useSellerProfile';
import { useTranslations } from '../../hooks/useTranslations';
import { ListRow } from '../ui';

export function ProfileRow() {
  const t = useTranslations();
  const profile = useSellerProfile().data;
  const summary =
    profile &&
    joinNonEmpty(
      [getPartyName(profile), profile.dealerNo && t.settings.profileDealer(profile.dealerNo)],
      ' · ',
    );
  return (
    <ListRow
      icon="person-outline"
      title={t.settings.profile}
      subtitle={summary || t.settings.profileEmpty}
      hasChevron
      onPress={() => router.navigate('/settings/profile')}
    />
  );
}
