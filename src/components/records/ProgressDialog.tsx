import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '../../domain/text';
import type { LongTask } from '../../hooks/records/useLongTask';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { radius, spacing } from '../../theme/spacing';
import { Button, Dialog } from '../ui';

function ProgressBar({ label, percent }: { label: string; percent: number }) {
  const colors = useColors();
  // A locked screen would suspend the task.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.primaryContainer }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

/** Visible while `task` reports progress. Android's Back cancels the task, as the button does. */
export function ProgressDialog({ title, task }: { title: string; task: LongTask }) {
  const t = useTranslations();
  if (!task.progress) return null;

  const { stage, completedCount, totalCount } = task.progress;
  const formatMessage = t.report.progress[stage];
  return (
    <Dialog
      isVisible
      title={title}
      message={formatMessage(formatInteger(completedCount + 1), formatInteger(totalCount))}
      onDismiss={task.cancelTask}
    >
      <ProgressBar label={title} percent={Math.round((100 * completedCount) / totalCount)} />
      <Button label={t.common.cancel} variant="text" onPress={task.cancelTask} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, marginBottom: spacing.xs, borderRadius: radius.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.full },
});
