import {
  GROUP_FILTER_NAMES,
  type GroupFilterName,
  type GroupQuery,
} from '@ripieno/core/contracts/search';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { SelectSheet } from '../../../components/fields/SelectField';
import { Sheet } from '../../../components/overlays/Sheet';
import { ResourceView } from '../../../components/states/ResourceView';
import { useGroupFacets } from '../../../services/browse';
import { setGroupFilter } from '../../../stores/browse';
import { FilterBar } from '../FilterBar';
import { FilterChip } from '../FilterChip';
import { RegionSheet } from '../RegionSheet';
import { describeFilter, FILTER_LABELS, listFacetOptions } from './groupFilters';

const CHIP_NAMES = GROUP_FILTER_NAMES.filter((name) => name !== 'region');

interface FacetSheetProps {
  name: GroupFilterName;
  query: GroupQuery;
  onClose: () => void;
}

function FacetSheet({ name, query, onClose }: FacetSheetProps): ReactNode {
  const facets = useGroupFacets(query);
  const facet = facets.data?.find((candidate) => candidate.name === name);
  const options =
    facet &&
    listFacetOptions(facet).map((option) => ({
      ...option,
      detail: formatCount(option.count, 'group'),
    }));
  if (name === 'region') return <RegionSheet countedOptions={options} onClose={onClose} />;
  if (!options) {
    return (
      <Sheet title={FILTER_LABELS[name]} onClose={onClose}>
        <ResourceView resource={facets}>{() => null}</ResourceView>
      </Sheet>
    );
  }
  return (
    <SelectSheet
      label={FILTER_LABELS[name]}
      options={options}
      value={query[name]}
      onChange={(value) => setGroupFilter(name, value)}
      onClose={onClose}
    />
  );
}

export function GroupFilterBar({ query }: { query: GroupQuery }): ReactNode {
  // Filters that are on come first, so that no active filter is scrolled out of view.
  const names = [
    ...CHIP_NAMES.filter((name) => query[name]),
    ...CHIP_NAMES.filter((name) => !query[name]),
  ];
  return (
    <FilterBar
      // Remounting scrolls the bar back to its start, where the chosen filter has moved.
      key={names.join()}
      renderRegionSheet={(onClose) => <FacetSheet name="region" query={query} onClose={onClose} />}
    >
      {names.map((name) => (
        <FilterChip
          key={name}
          label={FILTER_LABELS[name]}
          valueLabel={describeFilter(name, query)}
          onClear={() => setGroupFilter(name, undefined)}
          renderSheet={(onClose) => <FacetSheet name={name} query={query} onClose={onClose} />}
        />
      ))}
    </FilterBar>
  );
}
