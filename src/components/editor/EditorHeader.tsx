import { StyleSheet, View } from 'react-native';

import { useEditorNavigation } from '../../hooks/editor/useEditorNavigation';
import { EDITOR_STEPS, type EditorStep } from '../../hooks/navigation';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { radius, spacing } from '../../theme/spacing';
import { HeaderButton, ScreenHeader } from '../ui';

export function EditorHeader({ step, title }: { step: EditorStep; title: string }) {
  const t = useTranslations();
  const colors = useColors();
  const { section, stepIndex, closeEditor, openPreviousStep } = useEditorNavigation(step);
  if (section) return <ScreenHeader title={title} onLeadingPress={closeEditor} />;

  const isFirstStep = stepIndex === 0;
  return (
    <View>
      <ScreenHeader
        title={title}
        leading={isFirstStep ? 'close' : 'back'}
        onLeadingPress={openPreviousStep}
        trailing={!isFirstStep && <HeaderButton label={t.common.close} onPress={closeEditor} />}
      />
      <View
        accessible
        role="img"
        aria-label={t.form.stepProgress(stepIndex + 1, EDITOR_STEPS.length)}
        style={styles.progress}
      >
        {EDITOR_STEPS.map((segmentStep, index) => (
          <View
            key={segmentStep}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? colors.primary : colors.outlineVariant },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  segment: { flex: 1, height: 4, borderRadius: radius.full },
});
