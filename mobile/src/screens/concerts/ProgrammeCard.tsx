import { useNavigation } from '@react-navigation/native';
import type { Concert } from '@ripieno/core/contracts/concerts';
import { listHolderIds } from '@ripieno/core/music/chairAssignment';
import { listPlayedParts } from '@ripieno/core/music/lineup';
import { buildRunningOrder } from '@ripieno/core/music/programme';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useConcert } from '../../services/concerts';
import { useUserId } from '../../stores/session';
import { describeUserChair } from './chairLabels';
import { ProgrammeLine } from './ProgrammeLine';

/** The running order, with the user's own chair in each work. */
export function MyProgramme({
  concert,
  showsTime,
}: {
  concert: Concert;
  showsTime: boolean;
}): ReactNode {
  const userId = useUserId() ?? '';
  const hasChair = listPlayedParts(concert, userId).length > 0;
  return (
    <ListCard>
      {concert.programme.length === 0 && (
        <ListRow title="No programme yet" subtitle="Works appear here as they are chosen." />
      )}
      {buildRunningOrder(concert).timedItems.map(({ item, startsAt }) => {
        const chair = describeUserChair(concert.parts, item, userId);
        const sitsOut = !chair && hasChair && listHolderIds(item.sections).length > 0;
        return (
          <ProgrammeLine key={item.id} item={item} startsAt={startsAt} showsTime={showsTime}>
            {chair !== null && <Badge tone="accent" icon="person" label={chair} />}
            {sitsOut && <Badge label="You sit this one out" />}
          </ProgrammeLine>
        );
      })}
    </ListCard>
  );
}

/** For the detail of a concert's event or rehearsal: the programme under its own heading. */
export function ProgrammeCard({ performanceId }: { performanceId: string }): ReactNode {
  const navigation = useNavigation();
  const concert = useConcert(performanceId).data;
  if (!concert) return null;
  return (
    <>
      <SectionHeading
        title="Programme"
        action={{
          label: 'Concert page',
          onPress: () => navigation.navigate('Concert', { performanceId }),
        }}
      />
      <MyProgramme concert={concert} showsTime={false} />
    </>
  );
}
