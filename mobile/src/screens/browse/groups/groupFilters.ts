import { WEEKDAY_LABELS } from '@ripieno/core/contracts/groupPages';
import type { GroupFacet, GroupFilterName, GroupQuery } from '@ripieno/core/contracts/search';
import { formatInstrumentInSentence, getInstrument } from '@ripieno/core/music/instruments';
import { useBrowseStore } from '../../../stores/browse';
import { GROUP_TYPE_LABELS } from '../../groups/labels';
import { AUDITION_LABELS, LEVEL_LABELS } from '../labels';
import { useBrowseSearch } from '../useBrowseSearch';

export const FILTER_LABELS: Record<GroupFilterName, string> = {
  region: 'Region',
  part: 'Part wanted',
  type: 'Type',
  day: 'Day',
  level: 'Level',
  audition: 'Audition',
  activity: 'Activity',
};

/** The values of each filter that has a fixed set of them, in the order in which they are offered. */
const VALUE_LABELS: Partial<Record<GroupFilterName, Record<string, string>>> = {
  type: GROUP_TYPE_LABELS,
  day: WEEKDAY_LABELS,
  level: LEVEL_LABELS,
  audition: AUDITION_LABELS,
  activity: { any: 'Dormant groups too', dormant: 'Dormant groups only' },
};

interface FacetOption {
  value: string;
  label: string;
  count: number;
}

export function useGroupQuery(): GroupQuery & { q: string } {
  return { ...useBrowseSearch(), ...useBrowseStore((state) => state.groupFilters) };
}

function getValueLabel(name: GroupFilterName, value: string): string {
  return (name === 'part' ? getInstrument(value)?.name : VALUE_LABELS[name]?.[value]) ?? value;
}

/** The label of a filter's chip while it is on, for example "Needs oboe". */
export function describeFilter(name: GroupFilterName, query: GroupQuery): string | undefined {
  const value = query[name];
  if (value === undefined) return undefined;
  const label = getValueLabel(name, value);
  return name === 'part' ? `Needs ${formatInstrumentInSentence(label)}` : label;
}

export function listFacetOptions({ name, options, unfilteredCount }: GroupFacet): FacetOption[] {
  const counts = new Map(options.map(({ value, count }) => [value, count]));
  if (name === 'activity') counts.set('any', unfilteredCount);
  const fixedLabels = VALUE_LABELS[name];
  const facetOptions = (fixedLabels ? Object.keys(fixedLabels) : [...counts.keys()]).map(
    (value) => ({
      value,
      label: getValueLabel(name, value),
      count: counts.get(value) ?? 0,
    }),
  );
  return name === 'part'
    ? facetOptions.sort((first, second) => first.label.localeCompare(second.label))
    : facetOptions;
}
