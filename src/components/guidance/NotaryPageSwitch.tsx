import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useTranslations } from '../../hooks/useTranslations';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/spacing';
import { Tag, Text } from '../ui';

interface NotaryPageSwitchProps {
  value: boolean;
  isSuggested: boolean;
  onValueChange: (value: boolean) => void;
}

export function NotaryPageSwitch({ value, isSuggested, onValueChange }: NotaryPageSwitchProps) {
  const { notaryPage } = useTranslations().guidance;
  return (
    <View style={styles.row}>
      {/* The text extends the touch target; assistive technology uses the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onValueChange(!value)}
        style={styles.content}
      >
        <View style={styles.labelRow}>
          <Text variant="value">{notaryPage.label}</Text>
          {isSuggested && <Tag label={notaryPage.suggested} tone="warning" />}
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          {notaryPage.description}
        </Text>
      </Pressable>
      <Switch
        aria-label={notaryPage.label}
        hitSlop={spacing.md}
        value={value}
        onValueChange={onValueChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_TARGET },
  content: { flex: 1, gap: 2 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
