import type { ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type OpenConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const useConfirmationStore = create<{ confirmation: OpenConfirmation | null }>(() => ({
  confirmation: null,
}));

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  useConfirmationStore.getState().confirmation?.resolve(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ confirmation: { ...confirmation, resolve } }),
  );
}

export function ConfirmationHost(): ReactNode {
  const { confirmation } = useConfirmationStore();
  if (!confirmation) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Not now',
    isDestructive = true,
    resolve,
  } = confirmation;

  function closeDialog(isConfirmed: boolean): void {
    useConfirmationStore.setState({ confirmation: null });
    resolve(isConfirmed);
  }

  return (
    <Sheet
      title={title}
      onClose={() => closeDialog(false)}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => closeDialog(true)}
          />
          <Button variant="secondary" label={cancelLabel} onPress={() => closeDialog(false)} />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}
