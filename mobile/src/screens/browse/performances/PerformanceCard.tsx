import { useNavigation } from '@react-navigation/native';
import type { PerformanceSummary } from '@ripieno/core/contracts/publicPerformances';
import type { WorkSummary } from '@ripieno/core/contracts/works';
import { formatWorkTitle } from '@ripieno/core/music/workTitles';
import { scoreMatch } from '@ripieno/core/rules/searchMatches';
import { splitSearchWords } from '@ripieno/core/rules/searchText';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { memo, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from '../../../components/Card';
import { DateTile } from '../../../components/DateTile';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { getKnownTime } from '../labels';
import { MatchedText } from '../MatchedText';

const MAX_WORK_LINES = 4;

interface PerformanceCardProps {
  performance: PerformanceSummary;
  query: string;
  /** False within one group's history. */
  showsGroup: boolean;
}

/** A long programme is cut to the lines that match best, which keep their order. */
function listWorkLines(works: WorkSummary[], query: string): string[] {
  const queryWords = splitSearchWords(query);
  return works
    .map((work, index) => {
      const line = [work.composerSurname, formatWorkTitle(work)].filter(Boolean).join(', ');
      return { line, index, score: scoreMatch(line, queryWords) };
    })
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .slice(0, MAX_WORK_LINES)
    .sort((first, second) => first.index - second.index)
    .map(({ line }) => line);
}

/** Memoized, because the list renders again on every keystroke. */
export const PerformanceCard = memo(function PerformanceCard({
  performance,
  query,
  showsGroup,
}: PerformanceCardProps): ReactNode {
  const navigation = useNavigation();
  const { id, title, date, venue, region, conductor, groupName, works } = performance;
  const time = getKnownTime(date);
  const detailLines = [
    showsGroup ? groupName : conductor && `Conducted by ${conductor}`,
    joinDetails(time && `${formatDate(date, 'EEE')} ${time}`, venue, showsGroup && region),
  ];
  const renderLine = (line: string, index: number): ReactNode => (
    <Text key={index} variant="detail" color="secondary">
      <MatchedText text={line} query={query} />
    </Text>
  );
  return (
    <Card onPress={() => navigation.navigate('Performance', { performanceId: id })}>
      <Row gap="md" align="flex-start">
        <DateTile date={date} caption="month" tone="warning" />
        <Column gap="none" fills>
          <Text variant="name">{title}</Text>
          {detailLines.filter(Boolean).map(renderLine)}
        </Column>
      </Row>
      {works.length > 0 && (
        <>
          <Divider bold />
          <Column gap="xs">
            {listWorkLines(works, query).map(renderLine)}
            {works.length > MAX_WORK_LINES && (
              <Text variant="label" color="accent">
                and {formatCount(works.length - MAX_WORK_LINES, 'more work')}
              </Text>
            )}
          </Column>
        </>
      )}
    </Card>
  );
});
