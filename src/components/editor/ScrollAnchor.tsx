import { useFocusEffect } from 'expo-router';
import { createContext, useCallback, useRef, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useDealEditor } from '../../contexts/DealEditorContext';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import type { AnchorName } from '../../stores/dealEditorStore';

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ScrollAnchorProps {
  name: AnchorName;
  style?: StyleProp<ViewStyle>;
}

export function ScrollAnchor({ name, style, children }: PropsWithChildren<ScrollAnchorProps>) {
  const viewRef = useRef<View>(null);
  const scrollToView = useRequiredContext(ScrollToViewContext, 'ScrollToViewContext');
  const isTarget = useDealEditor((state) => state.scrollTarget === name);
  const setScrollTarget = useDealEditor((state) => state.setScrollTarget);

  useFocusEffect(
    useCallback(() => {
      if (!isTarget) return;
      // One frame later, the error messages above this view have been laid out.
      const frameId = requestAnimationFrame(() => {
        if (viewRef.current) scrollToView(viewRef.current);
        setScrollTarget(null);
      });
      return () => cancelAnimationFrame(frameId);
    }, [isTarget, scrollToView, setScrollTarget]),
  );

  return (
    <View ref={viewRef} testID={name} collapsable={false} style={style}>
      {children}
    </View>
  );
}
