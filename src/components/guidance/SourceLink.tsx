import { StyleSheet } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { Source } from '../../domain/stateRules/types';
import { useAction } from '../../hooks/useAction';
import { useTranslations } from '../../hooks/useTranslations';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/spacing';
import { Icon, Text, Touchable } from '../ui';
import { describeSource } from './guidanceText';

export function SourceLink({ source }: { source: Source }) {
  const t = useTranslations();
  const { systemLinks } = useDependencies();
  const openSource = useAction(() => systemLinks.openUrl(source.url), t.guidance.openSourceFailed);
  const label = describeSource(source, t);

  return (
    <Touchable role="link" aria-label={label} onPress={openSource.start} style={styles.link}>
      <Text variant="label" color="onPrimaryContainer" style={styles.label}>
        {label}
      </Text>
      <Icon name="open-outline" size={14} color="onPrimaryContainer" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    // The touch target overlaps the adjacent text, so the link keeps the spacing of a text line.
    marginVertical: -spacing.md,
  },
  label: { flexShrink: 1, paddingVertical: spacing.md },
});
