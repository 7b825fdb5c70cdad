import { useNavigation } from '@react-navigation/native';
import type { Concert } from '@ripieno/core/contracts/concerts';
import { listHolderIds } from '@ripieno/core/music/chairAssignment';
import { listPlayedParts } from '@ripieno/core/music/lineup';
import { buildRunningOrder } from '@ripieno/core/music/programme';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { DisclosureIcon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useConcert } from '../../services/concerts';
import { selectMyWorks, useMyScores } from '../../services/scores';
import { useUserId } from '../../stores/session';
import { describeUserChair } from './chairLabels';
import { ProgrammeLine } from './ProgrammeLine';

/** The running order, with the user's own chair in each work. A work opens their part. */
export function MyProgramme({
  concert,
  showsTime,
}: {
  concert: Concert;
  showsTime: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const userId = useUserId() ?? '';
  const myScores = useMyScores(concert.groupId).data;
  const myWorks = myScores ? selectMyWorks(myScores, { performanceId: concert.id }) : [];
  const hasChair = listPlayedParts(concert, userId).length > 0;

  function openReader(partScoreId: string): void {
    navigation.navigate('Reader', { partScoreId, eventId: concert.eventId ?? undefined });
  }

  return (
    <ListCard>
      {concert.programme.length === 0 && (
        <ListRow title="No programme yet" subtitle="Works appear here as they are chosen." />
      )}
      {buildRunningOrder(concert).timedItems.map(({ item, startsAt }) => {
        const chair = describeUserChair(concert.parts, item, userId);
        const sitsOut = !chair && hasChair && listHolderIds(item.sections).length > 0;
        const score = myWorks.find(({ id }) => id === item.work?.id)?.scores[0];
        const line = (
          <ProgrammeLine key={item.id} item={item} startsAt={startsAt} showsTime={showsTime}>
            {chair !== null && <Badge tone="accent" icon="person" label={chair} />}
            {sitsOut && <Badge label="You sit this one out" />}
          </ProgrammeLine>
        );
        if (!score) return line;
        return (
          <Touchable key={item.id} onPress={() => openReader(score.id)}>
            <Row>
              <Column fills>{line}</Column>
              <DisclosureIcon />
            </Row>
          </Touchable>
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
