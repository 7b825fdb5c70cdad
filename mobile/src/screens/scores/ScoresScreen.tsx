import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import { type ReactNode, useState } from 'react';
import { toOptions } from '../../components/fields/option';
import { SearchField } from '../../components/fields/SearchField';
import { ScreenFrame } from '../../components/frames/ScreenFrame';
import { RoundButton } from '../../components/RoundButton';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { TabHeader } from '../../navigation/TabHeader';
import { ActiveGroupGate } from '../groups/ActiveGroupGate';
import { AllWorksList } from './AllWorksList';
import { MyScoreList } from './MyScoreList';

const SCOPE_LABELS = { mine: 'My parts', all: 'All parts' };

function Scores({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const [scope, setScope] = useState<keyof typeof SCOPE_LABELS>('mine');
  const [query, setQuery] = useState('');
  const List = scope === 'mine' ? MyScoreList : AllWorksList;
  const libraryButton = group.role === 'manager' && (
    <RoundButton
      icon="library-outline"
      label="Library"
      onPress={() => navigation.navigate('Library', { groupId: group.id })}
    />
  );
  return (
    <ScreenFrame
      header={
        <>
          <TabHeader title="Scores" action={libraryButton} />
          <SegmentedTabs options={toOptions(SCOPE_LABELS)} value={scope} onChange={setScope} />
          <SearchField label="Search scores" value={query} onChange={setQuery} />
        </>
      }
    >
      <List group={group} query={query.trim()} />
    </ScreenFrame>
  );
}

export function ScoresScreen(): ReactNode {
  return <ActiveGroupGate title="Scores">{(group) => <Scores group={group} />}</ActiveGroupGate>;
}
