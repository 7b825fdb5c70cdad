import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/overlays/confirm';
import { signOut } from '../../services/session';
import { useSyncStatus } from '../../services/sync';

export function SignOutButton(): ReactNode {
  const { pendingCount } = useSyncStatus();

  async function handlePress(): Promise<void> {
    const isConfirmed =
      pendingCount === 0 ||
      (await confirmAction({
        title: `${formatCount(pendingCount, 'change')} not sent yet`,
        message: 'Unsent changes stay on this device, and go through when you next sign in here.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
      }));
    if (isConfirmed) await signOut();
  }

  return (
    <Button variant="secondary" icon="log-out-outline" label="Sign out" onPress={handlePress} />
  );
}
