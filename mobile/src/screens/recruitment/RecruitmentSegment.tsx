import type { NoticeKind } from '@ripieno/core/contracts/notices';
import { INSTRUMENTS } from '@ripieno/core/music/instruments';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { toNameOptions, toOptions } from '../../components/fields/option';
import { ResourceList } from '../../components/frames/ListFrame';
import { useNoticeSearch } from '../../services/notices';
import { useBrowseStore } from '../../stores/browse';
import { FilterBar } from '../browse/FilterBar';
import { SelectFilterChip } from '../browse/SelectFilterChip';
import { useBrowseSearch } from '../browse/useBrowseSearch';
import { NoticeCard } from './NoticeCard';

const KIND_OPTIONS = toOptions<NoticeKind>({ member: 'Membership', guest: 'Guest places' });
const PART_OPTIONS = toNameOptions(INSTRUMENTS);

function clearFilters(): void {
  useBrowseStore.setState({ text: '', region: undefined, noticeFilters: {} });
}

/** The search text and the region apply to both segments; only the part needs carrying over. */
function showGroups(part: string | undefined): void {
  const instrument = INSTRUMENTS.find(({ name }) => name === part);
  useBrowseStore.setState({ segment: 'groups', groupFilters: { part: instrument?.id } });
}

export function RecruitmentSegment(): ReactNode {
  const { kind, part } = useBrowseStore((state) => state.noticeFilters);
  const query = { ...useBrowseSearch(), kind, part };
  const isFiltered = Object.values(query).some(Boolean);
  return (
    <>
      <FilterBar>
        <SelectFilterChip
          label="Part"
          options={PART_OPTIONS}
          value={part}
          onChange={(value) => useBrowseStore.setState({ noticeFilters: { kind, part: value } })}
        />
        <SelectFilterChip
          label="Member or guest"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(value) => useBrowseStore.setState({ noticeFilters: { kind: value, part } })}
        />
      </FilterBar>
      <ResourceList
        resource={useNoticeSearch(query)}
        intro={
          isFiltered && (
            <Banner
              icon="people-outline"
              message="Groups may want players without posting a notice."
              action={{ label: 'Search groups', onPress: () => showGroups(part) }}
            />
          )
        }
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
