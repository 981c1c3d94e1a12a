import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AnchorName } from '../../stores/dealEditorStore';
import { spacing } from '../../theme/spacing';
import { ScrollAnchor } from '../editor/ScrollAnchor';
import { SectionHeader } from '../ui';

interface FormSectionProps {
  name: AnchorName;
  title: string;
  action?: ReactNode;
}

export function FormSection({
  name,
  title,
  action,
  children,
}: PropsWithChildren<FormSectionProps>) {
  return (
    <ScrollAnchor name={name} style={styles.section}>
      <SectionHeader title={title}>{action}</SectionHeader>
      {children}
    </ScrollAnchor>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginBottom: spacing.md },
});
