import type { PracticeEntry } from '@ripieno/core/contracts/practice';
import { computeStreaks } from '@ripieno/core/rules/practice';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { getDeviceDate } from '../../services/practice';

export function useStreaks(entries: PracticeEntry[] | undefined): {
  current: number;
  best: number;
} {
  const today = getDeviceDate(useNow());
  return useMemo(
    () => computeStreaks(entries?.map(({ date }) => date) ?? [], today),
    [entries, today],
  );
}
