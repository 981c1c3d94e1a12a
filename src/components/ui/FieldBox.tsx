import { StyleSheet, View } from 'react-native';

import { useFieldHeight } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from '../../hooks/useColors';
import { radius, spacing } from '../../theme/spacing';

interface FieldBoxProps {
  text: string;
  icon: IconName;
  isPlaceholder?: boolean;
}

/** Shows a picked value in the shape of a text field. */
export function FieldBox({ text, icon, isPlaceholder = false }: FieldBoxProps) {
  const colors = useColors();
  const minHeight = useFieldHeight();
  return (
    <View
      aria-hidden
      style={[
        styles.box,
        { minHeight, backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <Text
        color={isPlaceholder ? 'hint' : 'onSurface'}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
        style={styles.text}
      >
        {text}
      </Text>
      <Icon name={icon} size={18} color="hint" />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: 10,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  text: { flex: 1 },
});
