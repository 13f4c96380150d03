import { createContext, useContext, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

const newQueue = (): StoreApi<string[]> => createStore<string[]>(() => []);

/** The modals that are open side by side, oldest first. */
const Queue = createContext(newQueue());

/**
 * iOS refuses a modal while another is open, unless it is inside that one, and React Native never tries again. So one
 * that comes by itself, such as a shared PDF's password question, waits here for the other to close.
 */
export function SheetModal({ children, ...props }: ModalProps): ReactNode {
  const queue = useContext(Queue);
  const [inner] = useState(newQueue);
  const id = useId();
  useLayoutEffect(() => {
    queue.setState((ids) => [...ids, id], true);
    return () => queue.setState((ids) => ids.filter((other) => other !== id), true);
  }, [queue, id]);
  const isFirst = useStore(queue, ([first]) => first === id);
  return (
    <Modal {...props} visible={isFirst}>
      <Queue value={inner}>{children}</Queue>
    </Modal>
  );
}
