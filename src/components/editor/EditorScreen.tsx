import { useNavigation } from 'expo-router';
import { useCallback, useRef, type PropsWithChildren, type ReactNode } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useDealEditor } from '../../contexts/DealEditorContext';
import type { EditorStep } from '../../hooks/navigation';
import { FreeLimitNotice } from '../paywall/FreeLimitNotice';
import { ScrollScreen } from '../ui';
import { EditorHeader } from './EditorHeader';
import { ScrollToViewContext } from './ScrollAnchor';

/** Keeps the section heading above a field in view. */
const SCROLL_MARGIN = 64;

interface EditorScreenProps {
  step: EditorStep;
  title: string;
  footer: ReactNode;
}

/** One step of a deal. It scrolls to the `ScrollAnchor` that the editor's `scrollTarget` names. */
export function EditorScreen({
  step,
  title,
  footer,
  children,
}: PropsWithChildren<EditorScreenProps>) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  // A resumed or duplicated deal starts on a later step than Scan.
  const isEntryStep = useNavigation().getState()?.routes[0]?.name === step;
  const isCompleted = useDealEditor((state) => state.deal.status === 'completed');

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - SCROLL_MARGIN }),
    );
  }, []);

  return (
    <ScrollScreen
      header={<EditorHeader step={step} title={title} />}
      footer={footer}
      scrollViewRef={scrollViewRef}
      contentRef={contentRef}
    >
      {isEntryStep && !isCompleted && <FreeLimitNotice />}
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </ScrollScreen>
  );
}
