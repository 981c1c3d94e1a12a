import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useColors } from '../../hooks/useColors';
import { tones, type Tone } from '../../theme/tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'info', size = 40 }: IconTileProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
