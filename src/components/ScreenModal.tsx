import { createContext, useContext } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** False while another screen covers this one. */
export const ScreenFocusContext = createContext(true);

/** A modal that hides with its screen, so that it cannot cover a Player that a link opened. */
export function ScreenModal({ visible, ...modalProps }: ModalProps) {
  const isScreenFocused = useContext(ScreenFocusContext);
  return (
    <Modal
      visible={visible && isScreenFocused}
      statusBarTranslucent
      navigationBarTranslucent
      {...modalProps}
    />
  );
}
