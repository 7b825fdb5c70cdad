import { useNavigation } from '@react-navigation/native';
import type { Composer, WorkGenre } from '@ripieno/core/contracts/works';
import { type ReactNode, useState } from 'react';
import { Chip } from '../../components/Chip';
import { SearchField } from '../../components/fields/SearchField';
import { ResourceGate } from '../../components/frames/DetailFrame';
import { ResourceList } from '../../components/frames/ListFrame';
import { ScreenFrame } from '../../components/frames/ScreenFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useComposer, useWorkSearch } from '../../services/works';
import { useBrowseStore } from '../../stores/browse';
import { FilterBar } from '../browse/FilterBar';
import { describeComposer, GENRE_LABELS } from './labels';
import { WorkCard } from './WorkCard';

function ComposerWorks({ composer }: { composer: Composer }): ReactNode {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [genre, setGenre] = useState<WorkGenre>();
  const region = useBrowseStore((state) => state.region);
  const works = useWorkSearch({
    composerId: composer.id,
    q: useDebouncedValue(text.trim()),
    genre,
    region,
  });

  function clearFilters(): void {
    setText('');
    setGenre(undefined);
    useBrowseStore.setState({ region: undefined });
  }

  return (
    <ScreenFrame
      header={
        <>
          <TitleBar title={composer.name} subtitle={describeComposer(composer)} isName />
          <SearchField label="Search these works" value={text} onChange={setText} />
        </>
      }
    >
      <FilterBar>
        {composer.genres.length > 1 &&
          composer.genres.map((value) => (
            <Chip
              key={value}
              role="checkbox"
              label={GENRE_LABELS[value]}
              isSelected={value === genre}
              onPress={() => setGenre(value === genre ? undefined : value)}
            />
          ))}
      </FilterBar>
      <ResourceList
        resource={works}
        getKey={({ id }) => id}
        empty={{
          icon: 'search-outline',
          title: 'No works found',
          message: `Nothing by ${composer.surname} matches this search and these filters.`,
          action: { label: 'Show all works', onPress: clearFilters },
        }}
        renderItem={(work) => (
          <WorkCard
            work={work}
            hidesComposer
            onPress={() => navigation.navigate('Work', { workId: work.id })}
          />
        )}
      />
    </ScreenFrame>
  );
}

export function ComposerScreen({ composerId }: { composerId: string }): ReactNode {
  return (
    <ResourceGate resource={useComposer(composerId)} header={<TitleBar title="Composer" />}>
      {(composer) => <ComposerWorks composer={composer} />}
    </ResourceGate>
  );
}
