import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { joinNonEmpty } from '../../domain/text';
import { useColors } from '../../hooks/useColors';
import { spacing } from '../../theme/spacing';

interface ListRowProps {
  icon: IconName;
  title: string;
  onPress: () => void;
  subtitle?: string;
  value?: string;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ListRow({
  icon,
  title,
  onPress,
  subtitle,
  value,
  hasChevron = false,
  isDestructive = false,
  isLoading = false,
}: ListRowProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={joinNonEmpty([title, subtitle, value], ', ')}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} tone={isDestructive ? 'error' : 'info'} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyMedium" color={isDestructive ? 'error' : 'onSurface'}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="detail" color="onSurfaceVariant">
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors.onPrimaryContainer} />}
      {hasChevron && !isLoading && <Icon name="chevron-forward" size={18} color="hint" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
