import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import { DialogContent, type DialogContentProps } from './DialogContent';

interface DialogProps extends DialogContentProps {
  /** Called for Android's back button. */
  onDismiss(): void;
}

/** A question that opens when mounted. iOS presents only one at a time. */
export function Dialog({ onDismiss, ...contentProps }: DialogProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <DialogContent {...contentProps} />
    </Modal>
  );
}
