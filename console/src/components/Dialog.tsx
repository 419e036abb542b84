import { Modal, type ModalProps } from '@mantine/core';
import { type ReactNode, useEffect, useState } from 'react';

/** A modal that is open while it is mounted, so that its state starts afresh each time. */
export function Dialog(props: Omit<ModalProps, 'opened'>): ReactNode {
  // Mantine returns focus only when `opened` turns false, not on unmount.
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) {
        opener.focus();
      }
    },
    [opener],
  );
  return <Modal opened {...props} />;
}
