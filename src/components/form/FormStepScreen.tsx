import type { PropsWithChildren } from 'react';

import type { FormStep } from '../../domain/form/formFields';
import { useFormStep } from '../../hooks/editor/useFormStep';
import { EditorScreen } from '../editor/EditorScreen';
import { Button } from '../ui';

export function FormStepScreen({
  step,
  title,
  children,
}: PropsWithChildren<{ step: FormStep; title: string }>) {
  const { submitLabel, submitAction } = useFormStep(step);
  return (
    <EditorScreen
      step={step}
      title={title}
      footer={<Button label={submitLabel} onPress={submitAction.start} />}
    >
      {children}
    </EditorScreen>
  );
}
