import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { toOptions } from '../../components/fields/option';
import { SearchField } from '../../components/fields/SearchField';
import { ScreenFrame } from '../../components/frames/ScreenFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { TabHeader } from '../../navigation/TabHeader';
import { type BrowseSegment, useBrowseStore } from '../../stores/browse';
import { useUserId } from '../../stores/session';
import { RecruitmentSegment } from '../recruitment/RecruitmentSegment';
import { WorksSegment } from '../works/WorksSegment';
import { AllFiltersButton } from './groups/AllFiltersButton';
import { GroupsSegment } from './groups/GroupsSegment';
import { PerformancesSegment } from './performances/PerformancesSegment';

const SEGMENT_OPTIONS = toOptions<BrowseSegment>({
  performances: 'Performances',
  works: 'Works',
  groups: 'Groups',
  recruitment: 'Recruitment',
});

const SEGMENTS: Record<BrowseSegment, { searchLabel: string; Results: ComponentType }> = {
  performances: { searchLabel: 'Search performances', Results: PerformancesSegment },
  works: { searchLabel: 'Search composers and works', Results: WorksSegment },
  groups: { searchLabel: 'Name, town or music', Results: GroupsSegment },
  recruitment: { searchLabel: 'Search by part or group', Results: RecruitmentSegment },
};

function BrowseSearchField({ segment }: { segment: BrowseSegment }): ReactNode {
  const text = useBrowseStore((state) => state.text);
  return (
    <SearchField
      label={SEGMENTS[segment].searchLabel}
      value={text}
      onChange={(value) => useBrowseStore.setState({ text: value })}
      accessory={segment === 'groups' && <AllFiltersButton />}
    />
  );
}

function BrowseFrame({ titleBar }: { titleBar: ReactNode }): ReactNode {
  const segment = useBrowseStore((state) => state.segment);
  const { Results } = SEGMENTS[segment];
  const header = (
    <>
      {titleBar}
      <SegmentedTabs
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={(value) => useBrowseStore.setState({ segment: value })}
      />
      <BrowseSearchField segment={segment} />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <Results />
    </ScreenFrame>
  );
}

export function BrowseScreen(): ReactNode {
  return <BrowseFrame titleBar={<TabHeader title="Browse" />} />;
}

/** Browse without the tabs, which need an account. */
export function PublicBrowseScreen(): ReactNode {
  const navigation = useNavigation();
  const isSignedOut = useUserId() === null;
  const titleBar = (
    <TitleBar title="Browse">
      {isSignedOut && (
        <Button
          variant="link"
          label="Sign in"
          onPress={() => navigation.navigate('SignIn', undefined, { pop: true })}
        />
      )}
    </TitleBar>
  );
  return <BrowseFrame titleBar={titleBar} />;
}
