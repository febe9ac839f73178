import { createContext, use, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

const SetModalCountContext = createContext(null);

/** Draws each FullScreenModal above `children`, and meanwhile hides them from screen readers. */
export function ModalHost({ children }) {
  const [modalCount, setModalCount] = useState(0);
  const isCovered = modalCount > 0;
  return (
    <SetModalCountContext value={setModalCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </Portal.Host>
    </SetModalCountContext>
  );
}

/** Paper's Modal, with content that fills the window, safe areas included. */
export function FullScreenModal({ visible, ...modalProps }) {
  const setModalCount = use(SetModalCountContext);

  useEffect(() => {
    if (!visible) return undefined;
    // A KeyboardAvoidingView ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [visible, setModalCount]);

  return (
    <Portal>
      <Modal
        visible={visible}
        style={styles.modal}
        contentContainerStyle={styles.content}
        {...modalProps}
      />
    </Portal>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  modal: { marginTop: 0, marginBottom: 0, overflow: 'hidden' },
  // On iOS Paper nests two views here, and stretches the inner one for `height` but not for `flex`.
  content: { height: '100%', shadowOpacity: 0, elevation: 0 },
});
