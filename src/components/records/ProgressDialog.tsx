import { StyleSheet, View } from 'react-native';

import { formatInteger } from '../../domain/text';
import type { LongTask } from '../../hooks/records/useLongTask';
import { useColors } from '../../hooks/useColors';
import { useKeepAwakeWhileFocused } from '../../hooks/useKeepAwakeWhileFocused';
import { useTranslations } from '../../hooks/useTranslations';
import type { TaskProgress } from '../../services/export/taskMonitor';
import { radius, spacing } from '../../theme/spacing';
import { Button, Dialog } from '../ui';

interface OpenDialogProps {
  title: string;
  progress: TaskProgress;
  onCancel: () => void;
}

function OpenDialog({ title, progress, onCancel }: OpenDialogProps) {
  const t = useTranslations();
  const colors = useColors();
  // A locked screen would suspend the task.
  useKeepAwakeWhileFocused();

  const { stage, completedCount, totalCount } = progress;
  const percent = Math.round((100 * completedCount) / totalCount);
  const formatMessage = t.report.progress[stage];
  return (
    <Dialog
      isVisible
      title={title}
      message={formatMessage(formatInteger(completedCount + 1), formatInteger(totalCount))}
      onDismiss={onCancel}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.primaryContainer }]}
      >
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
      <Button label={t.common.cancel} variant="text" onPress={onCancel} />
    </Dialog>
  );
}

/** Visible while `task` reports progress. Android's Back cancels the task, as the button does. */
export function ProgressDialog({ title, task }: { title: string; task: LongTask }) {
  if (!task.progress) return null;
  return <OpenDialog title={title} progress={task.progress} onCancel={task.cancelTask} />;
}

const styles = StyleSheet.create({
  track: { height: 8, marginBottom: spacing.xs, borderRadius: radius.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.full },
});
