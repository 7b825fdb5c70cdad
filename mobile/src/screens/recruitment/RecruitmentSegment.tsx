import type { NoticeKind, NoticeQuery } from '@ripieno/core/contracts/notices';
import { INSTRUMENTS } from '@ripieno/core/music/instruments';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { toOptions } from '../../components/fields/option';
import { SelectSheet } from '../../components/fields/SelectField';
import { ResourceList } from '../../components/frames/ListFrame';
import { useNoticeSearch } from '../../services/notices';
import { useBrowseStore } from '../../stores/browse';
import { FilterBar } from '../browse/FilterBar';
import { FilterChip } from '../browse/FilterChip';
import { useBrowseSearch } from '../browse/useBrowseSearch';
import { NoticeCard } from './NoticeCard';

const KIND_LABELS: Record<NoticeKind, string> = { member: 'Membership', guest: 'Guest places' };
const PART_OPTIONS = INSTRUMENTS.map(({ name }) => ({ value: name, label: name }));

const useFilterStore = create<Pick<NoticeQuery, 'kind' | 'part'>>(() => ({}));

function clearFilters(): void {
  useFilterStore.setState({}, true);
  useBrowseStore.setState({ text: '', region: undefined });
}

export function RecruitmentSegment(): ReactNode {
  const { kind, part } = useFilterStore();
  const query = { ...useBrowseSearch(), kind, part };
  const isFiltered = Object.values(query).some(Boolean);
  return (
    <>
      <FilterBar>
        <FilterChip
          label="Part"
          valueLabel={part}
          onClear={() => useFilterStore.setState({ part: undefined })}
          renderSheet={(onClose) => (
            <SelectSheet
              label="Part"
              options={PART_OPTIONS}
              value={part}
              onChange={(value) => useFilterStore.setState({ part: value })}
              onClose={onClose}
            />
          )}
        />
        <FilterChip
          label="Kind"
          valueLabel={kind && KIND_LABELS[kind]}
          onClear={() => useFilterStore.setState({ kind: undefined })}
          renderSheet={(onClose) => (
            <SelectSheet
              label="Kind"
              options={toOptions(KIND_LABELS)}
              value={kind}
              onChange={(value) => useFilterStore.setState({ kind: value })}
              onClose={onClose}
            />
          )}
        />
      </FilterBar>
      <ResourceList
        resource={useNoticeSearch(query)}
        getKey={({ id }) => id}
        renderItem={(notice) => <NoticeCard notice={notice} showsGroup />}
        empty={{
          icon: 'megaphone-outline',
          title: isFiltered ? 'No notices match' : 'No open notices',
          message: 'You can also apply to any group from its own page.',
          action: isFiltered ? { label: 'Show all notices', onPress: clearFilters } : undefined,
        }}
      />
    </>
  );
}
