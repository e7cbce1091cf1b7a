import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { createStyles } from './theme/create-styles';
import { RADII, SPACING } from './theme/tokens';
import { useSheetMotion } from './use-sheet-motion';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** Slides the panel out and disables it. */
  isClosing?: boolean;
  children: ReactNode;
}

/** The scrim and panel of a sheet. It fills its parent: a `Sheet` or a transparent modal route. */
export function SheetPanel({
  title,
  onClose,
  footer,
  isClosing = false,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { panelStyle, dragGesture } = useSheetMotion(isClosing, onClose);
  return (
    <View aria-hidden={isClosing} style={[styles.scrim, isClosing && styles.closing]}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom }, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text variant="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    // Separates a dark panel from the scrim.
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
