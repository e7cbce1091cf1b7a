import { useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from './action-bar';
import { Screen } from './screen';
import { SPACING } from './theme/tokens';

/** Leaves room for the error message under the focused input. */
const FOCUSED_INPUT_MARGIN = 56;

interface ScrollScreenProps extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  header?: ReactNode;
  /** Shown in an action bar that stays above the keyboard. */
  footer?: ReactNode;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** A scrolling page or form that keeps the focused input clear of the keyboard. */
export function ScrollScreen({
  header,
  footer,
  scrollRef,
  ...scrollProps
}: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) },
        ]}
        {...scrollProps}
      />
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ActionBar
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
          >
            {footer}
          </ActionBar>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
