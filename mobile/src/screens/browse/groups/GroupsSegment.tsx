import { findProfileInstrument } from '@ripieno/core/music/parts';
import type { ReactNode } from 'react';
import { ResourceList } from '../../../components/frames/ListFrame';
import { SectionHeading } from '../../../components/SectionHeading';
import { useGroupSearch } from '../../../services/browse';
import { useMyGroups } from '../../../services/groups';
import { useUser } from '../../../services/profile';
import { GroupFilterBar } from './GroupFilterBar';
import { useGroupQuery } from './groupFilters';
import { GroupResultCard } from './GroupResultCard';
import { useEmptyGroupSearch } from './useEmptyGroupSearch';

const MAX_SUGGESTIONS = 5;

export function GroupsSegment(): ReactNode {
  const query = useGroupQuery();
  const results = useGroupSearch(query);
  const empty = useEmptyGroupSearch(query, results.data?.length === 0);

  const user = useUser().data;
  const myGroups = useMyGroups().data ?? [];
  const instrument = user && findProfileInstrument(user);
  const isSearching = Object.values(query).some(Boolean);
  const suggestionQuery =
    !isSearching && instrument ? { region: user.region, part: instrument.id } : null;
  const groupsWithVacancy = useGroupSearch(suggestionQuery).data ?? [];
  const suggestions = suggestionQuery
    ? groupsWithVacancy
        .filter(({ id }) => !myGroups.some((group) => group.id === id))
        .slice(0, MAX_SUGGESTIONS)
    : [];
  const otherGroups = results.data?.filter(
    ({ id }) => !suggestions.some((group) => group.id === id),
  );

  function getHeading(index: number): string | null {
    if (suggestions.length === 0) return null;
    if (index === 0) return `${instrument?.name} wanted${user?.region ? ` in ${user.region}` : ''}`;
    return index === suggestions.length ? 'More groups' : null;
  }

  return (
    <>
      <GroupFilterBar query={query} />
      <ResourceList
        // A new search starts at the top.
        key={JSON.stringify(query)}
        resource={{ ...results, data: otherGroups && [...suggestions, ...otherGroups] }}
        getKey={(group) => group.id}
        empty={empty}
        renderItem={(group, index) => {
          const heading = getHeading(index);
          return (
            <>
              {heading !== null && <SectionHeading title={heading} />}
              <GroupResultCard
                group={group}
                query={query.q}
                preferredPartKey={query.part ?? instrument?.id}
              />
            </>
          );
        }}
      />
    </>
  );
}
