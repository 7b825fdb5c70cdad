import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { readerSettingsSchema } from './readerSettings';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  activeGroupId: z.string().nullable(),
  scheduleShowsAllGroups: z.boolean(),
  /** Registered as the push token, because a device token would need a push vendor. */
  installationId: z.string(),
  /** Server time minus device time, as last measured. */
  clockOffsetMs: z.number(),
  reader: readerSettingsSchema,
  /** How long before an event the device reminds; null turns reminders off. */
  reminderLeadMinutes: z.number().nullable(),
});
type Preferences = z.infer<typeof preferencesSchema>;

/** Small values that outlive a restart. `restoreSession` hydrates them. */
export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: 'system',
      activeGroupId: null,
      scheduleShowsAllGroups: false,
      installationId: randomUUID(),
      clockOffsetMs: 0,
      reader: readerSettingsSchema.parse({}),
      reminderLeadMinutes: 120,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => ({
        ...AsyncStorage,
        // A storage quota error must not fail the action that changed a preference.
        setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => undefined),
      })),
      skipHydration: true,
      merge: (stored, defaults) => ({
        ...defaults,
        ...preferencesSchema.partial().safeParse(stored).data,
      }),
    },
  ),
);

export function setActiveGroupId(activeGroupId: string | null): void {
  usePreferencesStore.setState({ activeGroupId });
}
