import type { ProgrammeItem } from '@ripieno/core/contracts/programmes';
import { formatSoloist, type TimedItem } from '@ripieno/core/music/programme';
import { formatWorkTitle } from '@ripieno/core/music/workTitles';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDuration, getWallTime } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

interface ProgrammeLineProps extends TimedItem<ProgrammeItem> {
  /** False for a concert whose start time is unknown. */
  showsTime: boolean;
  /** Badges below the work. */
  children?: ReactNode;
}

/** One work or interval of a running order. */
export function ProgrammeLine({
  item,
  startsAt,
  showsTime,
  children,
}: ProgrammeLineProps): ReactNode {
  const { work, durationMinutes, movements, soloists, isEncore } = item;
  // No-break spaces keep "8 min" and "Op. 95" each on one line.
  const length =
    durationMinutes !== null && formatDuration(durationMinutes).replace(/ /g, '\u00a0');
  const catalogNo = work?.catalogNo?.replace(/\. /g, '.\u00a0');
  return (
    <Row align="flex-start" style={styles.line}>
      {showsTime && (
        <Text variant="label" color="accent" style={styles.time}>
          {startsAt ? getWallTime(startsAt) : '—'}
        </Text>
      )}
      <Column gap="none" align="flex-start" fills style={styles.details}>
        <Text variant="detail" color="secondary">
          {joinDetails(isEncore && 'Encore', work?.composer ?? 'Interval', length)}
        </Text>
        {work && <Text variant="name">{formatWorkTitle({ title: work.title, catalogNo })}</Text>}
        {movements.length > 0 && (
          <Text variant="detail" color="secondary">
            {joinDetails(...movements)}
          </Text>
        )}
        {soloists.length > 0 && (
          <Text variant="detail">{joinDetails(...soloists.map(formatSoloist))}</Text>
        )}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.md },
  time: { minWidth: 42, flexShrink: 0, lineHeight: 20, fontVariant: ['tabular-nums'] },
  details: { gap: 3 },
});
