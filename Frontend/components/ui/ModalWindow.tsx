import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export interface ModalWindowProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * On iOS, `Modal` presents a view controller. UIKit drops a presentation or dismissal while another one is shown or
 * in progress, which hides a dialog or freezes the screen. Overlays are plain views, and stack in mounting order.
 */
function OverlayWindow({ onClose, children }: ModalWindowProps): ReactElement {
  // An input under the overlay would keep the focus.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      {/* The overlay ignores the order of its native children, so it gets only one. */}
      <View collapsable={false} style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function DialogWindow({ label, onClose, children }: ModalWindowProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

/** Shows `children` above everything that was mounted before. */
export const ModalWindow = Platform.OS === 'ios' ? OverlayWindow : DialogWindow;
