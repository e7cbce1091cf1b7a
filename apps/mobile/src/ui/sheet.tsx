import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';
import { MOTION } from './theme/tokens';
import { useDebouncedValue } from './use-debounced-value';

interface SheetProps extends Omit<SheetPanelProps, 'isClosing'> {
  isOpen: boolean;
}

/** A native modal confines screen readers to the sheet and receives Android's back action. */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  // A dismissed modal stops rendering, so it stays visible until the panel has slid out.
  const wasOpen = useDebouncedValue(isOpen, MOTION.exitMs);
  const isClosing = !isOpen && wasOpen && !isMotionReduced;
  return (
    <Modal
      visible={isOpen || isClosing}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => panelProps.onClose()}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView>
        <SheetPanel {...panelProps} isClosing={isClosing} />
      </GestureHandlerRootView>
    </Modal>
  );
}
