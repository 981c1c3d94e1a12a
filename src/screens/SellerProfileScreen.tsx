import { PendingScreen } from './PendingScreen';
import { ProfileForm } from '../components/settings/ProfileForm';
import { useSellerProfile } from '../hooks/useSellerProfile';
import { useTranslations } from '../hooks/useTranslations';

export function SellerProfileScreen() {
  const t = useTranslations();
  const profileQuery = useSellerProfile();
  if (profileQuery.data === undefined)
    return <PendingScreen title={t.settings.profile} query={profileQuery} />;
  return <ProfileForm profile={profileQuery.data} />;
}
