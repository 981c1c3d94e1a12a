import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StateCode } from '../../domain/usStates';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { SectionHeader, Tag, Text } from '../ui';

interface GuidanceListProps {
  title: string;
  saleState: StateCode | '';
}

/** Puts guidance items between a heading that names the state and the advice to confirm them. */
export function GuidanceList({ title, saleState, children }: PropsWithChildren<GuidanceListProps>) {
  const t = useTranslations();
  return (
    <View style={styles.list}>
      <SectionHeader title={title}>
        {saleState !== '' && <Tag label={saleState} tone="neutral" />}
      </SectionHeader>
      {children}
      <Text variant="caption" color="hint">
        {t.guidance.confirmWithDmv}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
});
