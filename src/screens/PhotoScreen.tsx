import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from './NotFoundScreen';
import { PendingScreen } from './PendingScreen';
import { ZoomablePhoto } from '../components/photo/ZoomablePhoto';
import { QueryFallback, Screen, ScreenHeader } from '../components/ui';
import { getPhotoPath } from '../domain/deal/dealFiles';
import { useDeal, useRouteDealId } from '../hooks/useDeal';
import { usePhoto } from '../hooks/usePhoto';
import { useTranslations } from '../hooks/useTranslations';

function PhotoViewer({ photoPath, title }: { photoPath: string; title: string }) {
  const photoQuery = usePhoto(photoPath);
  if (!photoQuery.data) return <QueryFallback query={photoQuery} />;
  return <ZoomablePhoto {...photoQuery.data} accessibilityLabel={title} />;
}

export function PhotoScreen() {
  const t = useTranslations();
  const dealQuery = useDeal(useRouteDealId());
  const photoKind = useLocalSearchParams().photoKind === 'signature' ? 'signature' : 'title';
  const title = t.scan.photoNames[photoKind];
  if (dealQuery.data === undefined) return <PendingScreen title={title} query={dealQuery} />;

  const photoPath = dealQuery.data && getPhotoPath(dealQuery.data, photoKind);
  if (photoPath === null) return <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <PhotoViewer photoPath={photoPath} title={title} />
    </Screen>
  );
}
