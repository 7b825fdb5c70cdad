import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { WorkDetail } from '@ripieno/core/contracts/works';
import { formatWorkTitle } from '@ripieno/core/music/workTitles';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { SwitchField } from '../../components/fields/SwitchField';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { SectionHeading } from '../../components/SectionHeading';
import { Row } from '../../components/Stack';
import { shareLink } from '../../navigation/shareLink';
import { useActiveGroup } from '../../services/groups';
import { addRepertoireWork, useRepertoire } from '../../services/repertoire';
import { setWorkAlert, useComposer, useWork, useWorkAlerts } from '../../services/works';
import { useUserId } from '../../stores/session';
import { RegionChip } from '../browse/FilterBar';
import { ComposerCard } from './ComposerCard';
import { WorkHero } from './WorkHero';
import { WorkPerformances } from './WorkPerformances';
import { InstrumentationSection, MovementsSection } from './WorkSections';

const ALERT_HINT = 'Hear when a group announces it.';

function AlertRow({ workId }: { workId: string }): ReactNode {
  const navigation = useNavigation();
  const alerts = useWorkAlerts();
  return useUserId() ? (
    <SwitchField
      label="Alert me"
      hint={ALERT_HINT}
      value={alerts.data?.some(({ id }) => id === workId)}
      onChange={(isOn) => setWorkAlert(workId, isOn)}
    />
  ) : (
    <ListRow
      leading={<IconTile icon="notifications-outline" />}
      title="Sign in for alerts"
      subtitle={ALERT_HINT}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}

function RepertoireRow({ group, workId }: { group: Group; workId: string }): ReactNode {
  const navigation = useNavigation();
  const isInRepertoire = useRepertoire(group.id).data?.some(({ id }) => id === workId);
  return isInRepertoire ? (
    <ListRow
      title="In your repertoire"
      subtitle={group.name}
      onPress={() => navigation.navigate('RepertoireWork', { groupId: group.id, workId })}
    />
  ) : (
    <ListRow
      title="Add to your repertoire"
      subtitle={group.name}
      trailing={<Icon name="add-circle" size={26} color="accent" />}
      onPress={() => addRepertoireWork(group.id, { workId, status: 'considering' })}
    />
  );
}

function WorkDetails({ work }: { work: WorkDetail }): ReactNode {
  const composer = useComposer(work.composerId).data;
  const group = useActiveGroup().data;
  return (
    <>
      <WorkHero work={work} />
      {work.isInCatalogue && (
        <ListCard>
          <AlertRow workId={work.id} />
          {group?.role === 'manager' && <RepertoireRow group={group} workId={work.id} />}
        </ListCard>
      )}
      <Row justify="space-between" wraps>
        <SectionHeading title="Who is playing it" />
        <RegionChip />
      </Row>
      <WorkPerformances workId={work.id} period="upcoming" />
      <SectionHeading title="Who has played it" />
      <WorkPerformances workId={work.id} period="past" />
      <MovementsSection movements={work.movements} />
      <InstrumentationSection shorthand={work.instrumentation} />
      {composer && (
        <>
          <SectionHeading title="Composer" />
          <ComposerCard composer={composer} />
        </>
      )}
    </>
  );
}

export function WorkScreen({ workId }: { workId: string }): ReactNode {
  const resource = useWork(workId);
  const work = resource.data;
  return (
    <DetailFrame
      resource={resource}
      header={
        <TitleBar title="Work">
          {work && (
            <RoundButton
              icon="share-outline"
              label="Share"
              onPress={() =>
                shareLink(`/works/${workId}`, `${work.composer}: ${formatWorkTitle(work)}`)
              }
            />
          )}
        </TitleBar>
      }
    >
      {(loadedWork) => <WorkDetails work={loadedWork} />}
    </DetailFrame>
  );
}
