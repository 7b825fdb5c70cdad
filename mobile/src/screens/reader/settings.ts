import { usePreferencesStore } from '../../stores/preferences';
import type { ReaderSettings } from '../../stores/readerSettings';

export function useReaderSettings(): ReaderSettings {
  return usePreferencesStore((state) => state.reader);
}

export function updateReaderSettings(changes: Partial<ReaderSettings>): void {
  usePreferencesStore.setState(({ reader }) => ({ reader: { ...reader, ...changes } }));
}
