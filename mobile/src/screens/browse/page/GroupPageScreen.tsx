import { useNavigation } from '@react-navigation/native';
import type { GroupPage } from '@ripieno/core/contracts/groupPages';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ResourceGate } from '../../../components/frames/DetailFrame';
import { TitleBar } from '../../../components/frames/TitleBar';
import { RoundButton } from '../../../components/RoundButton';
import { TwoPanes } from '../../../components/TwoPanes';
import { shareLink } from '../../../navigation/shareLink';
import { refreshBrowse, useGroupPage } from '../../../services/browse';
import { useIsManager } from '../../../services/groups';
import { ApplyButton } from '../../recruitment/ApplyButton';
import { GroupNoticeList } from '../../recruitment/GroupNoticeList';
import { AboutCard } from './AboutCard';
import { CoverFrame } from './CoverFrame';
import { ComposerChart, SectionChart } from './GroupCharts';
import { RecentHistory, UpcomingConcerts } from './GroupConcerts';
import { GroupHero } from './GroupHero';
import { HistoryActions } from './HistoryActions';

function GroupPageView({ page }: { page: GroupPage }): ReactNode {
  const navigation = useNavigation();
  const groupId = page.id;
  const isManager = useIsManager(groupId);
  const shareButton = page.isPublic && (
    <RoundButton
      icon="share-outline"
      label="Share"
      surface="hero"
      onPress={() => shareLink(`/groups/${groupId}`, page.name)}
    />
  );
  const editButton = (
    <Button
      icon="create-outline"
      label="Edit page"
      onPress={() => navigation.navigate('GroupPageForm', { groupId })}
    />
  );
  return (
    <CoverFrame
      title={page.name}
      actions={shareButton}
      renderCover={(style) => (
        <GroupHero page={page} logo={page.logoRef} cover={page.coverRef} style={style} />
      )}
      footer={isManager ? editButton : <ApplyButton groupId={groupId} />}
      onRefresh={refreshBrowse}
    >
      {!page.isPublic && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          message="This group isn’t listed. Only its members can see this page."
        />
      )}
      <TwoPanes>
        <>
          <AboutCard page={page} />
          <UpcomingConcerts groupId={groupId} />
          <ComposerChart page={page} />
        </>
        <>
          <RecentHistory groupId={groupId} />
          {isManager && <HistoryActions groupId={groupId} />}
          <SectionChart page={page} />
          {page.isPublic && <GroupNoticeList groupId={groupId} />}
        </>
      </TwoPanes>
    </CoverFrame>
  );
}

export function GroupPageScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <ResourceGate header={<TitleBar title="Group" />} resource={useGroupPage(groupId)}>
      {(page) => <GroupPageView page={page} />}
    </ResourceGate>
  );
}
