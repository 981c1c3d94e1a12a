import { StyleSheet, View } from 'react-native';

import type { Source } from '../../domain/stateRules/types';
import { spacing } from '../../theme/spacing';
import type { Tone } from '../../theme/tones';
import { IconTile, Text, type IconName } from '../ui';
import type { GuidanceText } from './guidanceText';
import { SourceLink } from './SourceLink';

interface GuidanceItemProps extends GuidanceText {
  icon: IconName;
  tone: Tone;
  source?: Source;
}

export function GuidanceItem({ icon, tone, title, detail, source }: GuidanceItemProps) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={36} />
      <View style={styles.content}>
        <View accessible>
          <Text variant="detailStrong">{title}</Text>
          <Text variant="detail" color="onSurfaceVariant">
            {detail}
          </Text>
        </View>
        {source && <SourceLink source={source} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: 2 },
});
