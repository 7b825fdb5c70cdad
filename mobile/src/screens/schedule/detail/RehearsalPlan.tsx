import { useNavigation } from '@react-navigation/native';
import type { PlanItem } from '@ripieno/core/contracts/events';
import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import { joinDetails } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/Card';
import { SelectSheet } from '../../../components/fields/SelectField';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { selectEventWorks, useMyScores } from '../../../services/scores';
import type { EventProps } from '../EventGate';

interface PlanRowProps {
  eventId: string;
  item: PlanItem;
  /** The user's scores for the item's work. */
  scores: PartScoreSummary[];
  hasTimeColumn: boolean;
}

function PlanRow({ eventId, item, scores, hasTimeColumn }: PlanRowProps): ReactNode {
  const navigation = useNavigation();
  const [isChoosing, setChoosing] = useState(false);
  const [firstScore] = scores;
  const openScore = (partScoreId: string): void =>
    navigation.navigate('Reader', { partScoreId, eventId });
  const time = hasTimeColumn && (
    <Text variant="strong" color="accent" style={styles.time}>
      {item.time}
    </Text>
  );
  return (
    <>
      <ListRow
        leading={time}
        title={item.title}
        titleVariant={item.workId ? 'name' : 'body'}
        subtitle={joinDetails(item.note, firstScore && 'Open my part')}
        trailing={firstScore && <IconTile icon="musical-notes-outline" size={32} />}
        onPress={
          firstScore && (() => (scores.length > 1 ? setChoosing(true) : openScore(firstScore.id)))
        }
      />
      {isChoosing && (
        <SelectSheet
          label={item.title}
          options={scores.map(({ id, name }) => ({ value: id, label: name }))}
          value={null}
          onChange={openScore}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function RehearsalPlan({ event, group }: EventProps): ReactNode {
  const myScores = useMyScores(group.id).data;
  const works = myScores ? selectEventWorks(myScores, event) : [];
  return (
    <>
      <SectionHeading title="Rehearsal plan" />
      <ListCard>
        {event.plan.map((item, index) => (
          <PlanRow
            key={index}
            eventId={event.id}
            item={item}
            scores={works.find(({ id }) => id === item.workId)?.scores ?? []}
            hasTimeColumn={event.plan.some(({ time }) => time)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 44, flexShrink: 0 } });
