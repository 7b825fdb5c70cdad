import { useNavigation } from '@react-navigation/native';
import type { Composer } from '@ripieno/core/contracts/works';
import { foldText } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import type { ButtonAction } from '../../components/Button';
import { toOptions } from '../../components/fields/option';
import { ResourceList } from '../../components/frames/ListFrame';
import { SectionHeading } from '../../components/SectionHeading';
import { useComposers, useWorkSearch } from '../../services/works';
import { useBrowseStore } from '../../stores/browse';
import { FilterBar } from '../browse/FilterBar';
import { SelectFilterChip } from '../browse/SelectFilterChip';
import { useBrowseSearch } from '../browse/useBrowseSearch';
import { ComposerCard } from './ComposerCard';
import { GENRE_LABELS, PERIOD_LABELS } from './labels';
import { WorkCard } from './WorkCard';

const MATCHING_COMPOSER_COUNT = 2;

function getInitialLetter(composer: Composer | undefined): string | undefined {
  return composer && Array.from(foldText(composer.surname))[0]?.toUpperCase();
}

function getWideningAction(
  region: string | undefined,
  hasOwnFilter: boolean,
): ButtonAction | undefined {
  if (region)
    return {
      label: 'Search everywhere',
      onPress: () => useBrowseStore.setState({ region: undefined }),
    };
  return hasOwnFilter
    ? { label: 'Remove the filter', onPress: () => useBrowseStore.setState({ workFilters: {} }) }
    : undefined;
}

function ComposerIndex({ region }: { region?: string }): ReactNode {
  const { period } = useBrowseStore((state) => state.workFilters);
  const composers = useComposers({ region, period });
  return (
    <ResourceList
      resource={composers}
      getKey={({ id }) => id}
      empty={{
        icon: 'musical-notes-outline',
        title: 'No composers here',
        message: region
          ? `No concert in ${region} has their music yet.`
          : 'The catalogue has nobody from this period yet.',
        action: getWideningAction(region, period !== undefined),
      }}
      renderItem={(composer, index) => {
        const letter = getInitialLetter(composer) ?? '';
        return (
          <>
            {letter !== getInitialLetter(composers.data?.[index - 1]) && (
              <SectionHeading title={letter} />
            )}
            <ComposerCard composer={composer} />
          </>
        );
      }}
    />
  );
}

function MatchingComposers({ q, region }: { q: string; region?: string }): ReactNode {
  const composers = useComposers({ q, region, limit: MATCHING_COMPOSER_COUNT });
  return composers.data?.map((composer) => <ComposerCard key={composer.id} composer={composer} />);
}

function WorkResults({ q, region }: { q: string; region?: string }): ReactNode {
  const navigation = useNavigation();
  const { genre } = useBrowseStore((state) => state.workFilters);
  return (
    <ResourceList
      resource={useWorkSearch({ q, region, genre })}
      getKey={({ id }) => id}
      intro={q ? <MatchingComposers q={q} region={region} /> : null}
      empty={{
        icon: 'search-outline',
        title: 'No works found',
        message: region
          ? `No concert in ${region} has a work like this.`
          : 'Try a composer, a nickname or a catalogue number, such as “dvorak 9” or “k626”.',
        action: getWideningAction(region, genre !== undefined),
      }}
      renderItem={(work) => (
        <WorkCard work={work} onPress={() => navigation.navigate('Work', { workId: work.id })} />
      )}
    />
  );
}

/** Browse's Works segment: the index of composers, or the works that match a search. */
export function WorksSegment(): ReactNode {
  const { q, region } = useBrowseSearch();
  const filters = useBrowseStore((state) => state.workFilters);
  const showsIndex = !q && !filters.genre;
  return (
    <>
      <FilterBar>
        <SelectFilterChip
          label="Kind of work"
          options={toOptions(GENRE_LABELS)}
          value={filters.genre}
          onChange={(genre) => useBrowseStore.setState({ workFilters: { ...filters, genre } })}
        />
        {showsIndex && (
          <SelectFilterChip
            label="Period"
            options={toOptions(PERIOD_LABELS)}
            value={filters.period}
            onChange={(period) => useBrowseStore.setState({ workFilters: { ...filters, period } })}
          />
        )}
      </FilterBar>
      {showsIndex ? <ComposerIndex region={region} /> : <WorkResults q={q} region={region} />}
    </>
  );
}
