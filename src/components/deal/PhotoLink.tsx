import { router } from 'expo-router';
import { Image, StyleSheet, View } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';
import { getPhotoPath, type PhotoKind } from '../../domain/deal/dealFiles';
import type { Deal } from '../../domain/deal/types';
import { getPhotoViewerPath } from '../../hooks/navigation';
import { radius, spacing } from '../../theme/spacing';
import { Card, Icon, Text, Touchable } from '../ui';

interface PhotoLinkProps {
  deal: Deal;
  photoKind: PhotoKind;
  title: string;
  subtitle: string;
}

/** A thumbnail that opens the zoomable photo. Renders nothing when the deal has no such photo. */
export function PhotoLink({ deal, photoKind, title, subtitle }: PhotoLinkProps) {
  const { fileStore } = useDependencies();
  const photoPath = getPhotoPath(deal, photoKind);
  if (photoPath === null) return null;
  return (
    <Touchable
      aria-label={`${title}. ${subtitle}`}
      onPress={() => router.navigate(getPhotoViewerPath(deal.id, photoKind))}
    >
      <Card style={styles.card}>
        <Image source={{ uri: fileStore.getDocumentUri(photoPath) }} style={styles.thumbnail} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </View>
        <Icon name="expand-outline" color="onPrimaryContainer" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10, paddingRight: spacing.lg },
  thumbnail: { width: 52, height: 46, borderRadius: radius.thumbnail },
  text: { flex: 1 },
});
