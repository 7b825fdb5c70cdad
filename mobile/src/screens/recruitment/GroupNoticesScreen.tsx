import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { useGroupNotices } from '../../services/notices';
import { GroupGate } from '../groups/GroupGate';
import { NoticeCard } from './NoticeCard';
import { UnlistedBanner } from './UnlistedBanner';

const TITLE = 'Recruitment notices';

function GroupNotices({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListFrame
      header={
        <>
          <TitleBar title={TITLE} subtitle={group.name} />
          <UnlistedBanner group={group} />
        </>
      }
      footer={
        <Button
          label="New notice"
          icon="add"
          onPress={() => navigation.navigate('NoticeForm', { groupId: group.id })}
        />
      }
      resource={useGroupNotices(group.id)}
      getKey={({ id }) => id}
      empty={{
        icon: 'megaphone-outline',
        title: 'No notices yet',
        message: 'Ask for new members, or for guests to fill the chairs of one concert.',
      }}
      renderItem={(notice) => <NoticeCard notice={notice} />}
    />
  );
}

export function GroupNoticesScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title={TITLE} requiresManager>
      {(group) => <GroupNotices group={group} />}
    </GroupGate>
  );
}
