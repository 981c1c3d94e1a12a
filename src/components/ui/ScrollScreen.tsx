import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { spacing } from '../../theme/spacing';

/** Space below the caret for the rest of the focused field and its error message. */
const CARET_CLEARANCE = 56;

interface ScrollScreenProps {
  header: ReactNode;
  footer?: ReactNode;
  isScrollEnabled?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  contentRef?: Ref<View>;
}

/** A screen whose `footer` stays above the keyboard, and whose focused field stays above both. */
export function ScrollScreen({
  header,
  footer,
  isScrollEnabled = true,
  scrollViewRef,
  contentRef,
  children,
}: PropsWithChildren<ScrollScreenProps>) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        scrollEnabled={isScrollEnabled}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, !footer && { marginBottom: bottom }]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <ScreenFooter
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottom)}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
