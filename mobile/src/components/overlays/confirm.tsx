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

/** Does nothing while no confirmation is open. */
export function closeConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  closeConfirmation(false);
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
  } = confirmation;

  return (
    <Sheet
      title={title}
      onClose={() => closeConfirmation(false)}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => closeConfirmation(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={() => closeConfirmation(false)}
          />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}
