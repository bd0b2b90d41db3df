import { createContext, useContext, type ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** True while the lock screen covers the app. */
export const ConcealedContext = createContext(false);

/** A modal is drawn above everything, so it has to hide by itself when the app is concealed. */
export function AppModal(props: ModalProps): ReactElement {
  return <Modal {...props} visible={!useContext(ConcealedContext)} />;
}
