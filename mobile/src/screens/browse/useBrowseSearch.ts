import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useBrowseStore } from '../../stores/browse';

/** The search text and region of Browse, as the query of a search endpoint. */
export function useBrowseSearch(): { q: string; region: string | undefined } {
  const text = useBrowseStore((state) => state.text);
  const region = useBrowseStore((state) => state.region);
  return { q: useDebouncedValue(text.trim()), region };
}
