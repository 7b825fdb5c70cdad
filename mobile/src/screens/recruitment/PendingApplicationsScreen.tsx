import { useNavigation } from '@react-navigation/native';
import type { Application, Decision } from '@ripieno/core/contracts/applications';
import type { Group } from '@ripieno/core/contracts/groups';
import { type ReactNode, useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { usePendingApplications } from '../../services/applications';
import { GroupGate } from '../groups/GroupGate';
import { useMarkLinkRead } from '../inbox/useMarkLinkRead';
import { ApplicantCard } from './ApplicantCard';
import { DecisionSheet } from './DecisionSheet';

const TITLE = 'Applications';

function PendingApplications({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const [decision, setDecision] = useState<{
    application: Application;
    status: Decision['status'];
  } | null>(null);
  useMarkLinkRead(`/groups/${group.id}/applications`);
  return (
    <>
      <ListFrame
        header={<TitleBar title={TITLE} subtitle={group.name} />}
        resource={usePendingApplications(group.id)}
        getKey={({ id }) => id}
        empty={{
          icon: 'person-add-outline',
          title: 'Nobody is waiting',
          message: 'A notice on the recruitment board tells players what you need.',
          action: {
            label: 'Post a notice',
            onPress: () => navigation.navigate('NoticeForm', { groupId: group.id }),
          },
        }}
        renderItem={(application) => (
          <ApplicantCard
            application={application}
            parts={group.parts}
            onDecide={(status) => setDecision({ application, status })}
          />
        )}
      />
      {decision && (
        <DecisionSheet {...decision} parts={group.parts} onClose={() => setDecision(null)} />
      )}
    </>
  );
}

export function PendingApplicationsScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title={TITLE} requiresManager>
      {(group) => <PendingApplications group={group} />}
    </GroupGate>
  );
}
