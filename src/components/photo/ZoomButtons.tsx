import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { radius } from '../../theme/spacing';
import { IconButton } from '../ui';

const ZOOM_FACTOR = 1.5;

interface ZoomButtonsProps {
  onZoom: (factor: number) => void;
}

export function ZoomButtons({ onZoom }: ZoomButtonsProps) {
  const t = useTranslations();
  const colors = useColors();
  return (
    <View style={[styles.group, { backgroundColor: colors.surfaceVariant }]}>
      <IconButton
        icon="remove"
        accessibilityLabel={t.photo.zoomOut}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
      <View style={[styles.divider, { backgroundColor: colors.outline }]} />
      <IconButton
        icon="add"
        accessibilityLabel={t.photo.zoomIn}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.button },
  divider: { width: 1, height: 20, opacity: 0.4 },
});
