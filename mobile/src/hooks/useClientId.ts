import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** An idempotency key, stable until unmount, so that the server ignores a repeated submission. */
export function useClientId(): string {
  const [clientId] = useState(randomUUID);
  return clientId;
}
