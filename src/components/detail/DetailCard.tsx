import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { Button, Card, SectionHeader } from '../ui';

export function DetailCard({
  title,
  onEdit,
  children,
}: PropsWithChildren<{ title: string; onEdit: () => void }>) {
  const t = useTranslations();
  return (
    <Card style={styles.card}>
      <SectionHeader title={title}>
        <Button
          label={t.common.edit}
          accessibilityLabel={t.detail.editSection(title)}
          variant="text"
          isCompact
          onPress={onEdit}
          style={styles.editButton}
        />
      </SectionHeader>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  editButton: { marginVertical: -10, marginRight: -spacing.md },
});
