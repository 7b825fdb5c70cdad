import { fillSections, listHolderIds } from '@ripieno/core/music/chairAssignment';
import type { LineupSection } from '@ripieno/core/music/lineup';
import { isConductorPart } from '@ripieno/core/music/parts';
import { hasEnded } from '@ripieno/core/rules/locks';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { fillChairs } from '../../../services/chairs';
import { countChairs, listGapLabels } from '../chairLabels';
import { summarizeList } from '../labels';
import { FindGuestsButton } from './FindGuestsButton';
import { listScopeItems, type Scope } from './scope';

/** The names of those who could play, but have no chair anywhere in the programme. */
function listUnassignedNames({ concert }: Scope): string[] {
  const holderIds = new Set(concert.programme.flatMap(({ sections }) => listHolderIds(sections)));
  return concert.players
    .filter(
      ({ userId, isCalled, answer, part }) =>
        isCalled &&
        answer !== 'no' &&
        !isConductorPart(concert.parts, part) &&
        !holderIds.has(userId),
    )
    .map(({ displayName }) => displayName);
}

export function ChairSummary({ lineup, ...scope }: Scope & { lineup: LineupSection[] }): ReactNode {
  const { concert, item } = scope;
  const isUpcoming = !hasEnded(concert, useNow());
  const { neededCount, gapCount } = countChairs(lineup);
  const filledCount = neededCount - gapCount;
  const canFill =
    isUpcoming &&
    listScopeItems(scope).some(
      ({ sections }) =>
        JSON.stringify(fillSections(sections, concert)) !== JSON.stringify(sections),
    );
  const unassignedNames = isUpcoming && !canFill ? listUnassignedNames(scope) : [];

  return (
    <Card>
      <Text variant="heading" aria-live="polite">
        {filledCount} of {formatCount(neededCount, 'chair')} filled
      </Text>
      <ProgressBar
        label="Chairs filled"
        total={neededCount}
        segments={[{ value: filledCount, tone: gapCount > 0 ? 'accent' : 'positive' }]}
      />
      {gapCount > 0 && (filledCount > 0 || !canFill) && (
        <Row justify="space-between">
          <Text variant="detail" color="secondary">
            Short: {summarizeList(listGapLabels(concert.parts, lineup), 5)}
          </Text>
          {isUpcoming && <FindGuestsButton concert={concert} lineup={lineup} />}
        </Row>
      )}
      {unassignedNames.length > 0 && (
        <Text variant="detail" color="secondary">
          No chair in this concert: {summarizeList(unassignedNames)}
        </Text>
      )}
      {canFill && (
        <Button
          icon="people-outline"
          label="Fill from roster"
          onPress={() => fillChairs(concert.id, item?.id)}
        />
      )}
    </Card>
  );
}
