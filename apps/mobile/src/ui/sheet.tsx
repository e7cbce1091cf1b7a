import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';

interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
}

/** A native modal confines screen readers to the sheet and receives Android's back action. */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactNode {
  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => panelProps.onClose()}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView>
        <SheetPanel {...panelProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}
