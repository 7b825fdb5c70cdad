import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { StatTile } from '../../components/StatTile';
import { usePracticeEntries } from '../../services/practice';
import { useStreaks } from './useStreaks';

export function PracticeTile(): ReactNode {
  const navigation = useNavigation();
  const entries = usePracticeEntries().data;
  const { current } = useStreaks(entries);
  return (
    <StatTile
      icon="flame"
      tone="warning"
      value={entries ? formatCount(current, 'day') : '—'}
      label="Practice streak"
      onPress={() => navigation.navigate('Practice')}
    />
  );
}
