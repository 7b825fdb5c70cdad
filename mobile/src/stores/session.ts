import { z } from 'zod';
import { create } from 'zustand';

export const credentialsSchema = z.object({ token: z.string(), userId: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

interface SessionState {
  credentials: Credentials | null;
  /** The server refused the token; the app is returning, or has returned, to sign-in. */
  isExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  credentials: null,
  isExpired: false,
}));

/** Null while signed out. */
export function useUserId(): string | null {
  return useSessionStore((state) => state.credentials?.userId ?? null);
}

/** Ignores a late refusal of a token that has already been replaced. */
export function expireSession(token: string): void {
  if (useSessionStore.getState().credentials?.token === token)
    useSessionStore.setState({ isExpired: true });
}
