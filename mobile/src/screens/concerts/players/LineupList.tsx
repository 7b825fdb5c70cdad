import type { InstrumentCategory } from '@ripieno/core/music/instruments';
import type { LineupSection } from '@ripieno/core/music/lineup';
import { getPartCategory } from '@ripieno/core/music/parts';
import { groupBy } from '@ripieno/core/rules/collections';
import { joinDetails } from '@ripieno/core/rules/text';
import { Fragment, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TwoPanes } from '../../../components/TwoPanes';
import { COMPACT_BREAKPOINT } from '../../../hooks/useLayout';
import { CATEGORY_LABELS } from '../../groups/labels';
import { describeSections } from '../chairLabels';
import { summarizeList } from '../labels';
import { GapMarker } from './GapMarker';
import { listScopeSections, type Scope } from './scope';

const MARKER_SIZE = 28;

/** The first players and gaps of a section, and its count. */
function SectionMarkers({
  section,
  category,
}: {
  section: LineupSection;
  category: InstrumentCategory;
}): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { players, gapPositions, neededCount } = section;
  const slotCount = width / fontScale < COMPACT_BREAKPOINT ? 2 : 4;
  const totalCount = players.length + gapPositions.length;
  const markerCount = totalCount > slotCount ? slotCount - 1 : totalCount;
  const shownPlayers = players.slice(0, markerCount - Math.min(gapPositions.length, 1));
  return (
    <Row>
      <Row gap="xs" aria-hidden>
        {shownPlayers.map(({ userId, displayName }) => (
          <Avatar key={userId} name={displayName} size={MARKER_SIZE} tone={category} />
        ))}
        {gapPositions.slice(0, markerCount - shownPlayers.length).map((position) => (
          <GapMarker key={position} size={MARKER_SIZE} />
        ))}
        {totalCount > markerCount && (
          <Text variant="badge" color="secondary">
            +{totalCount - markerCount}
          </Text>
        )}
      </Row>
      <Badge
        tone={gapPositions.length > 0 ? 'negative' : 'positive'}
        label={`${neededCount - gapPositions.length}/${neededCount}`}
      />
    </Row>
  );
}

interface LineupListProps extends Scope {
  lineup: LineupSection[];
  onOpen: (part: string) => void;
}

/** Needed against assigned for each part, under the headings of a score. */
export function LineupList({ lineup, onOpen, ...scope }: LineupListProps): ReactNode {
  const getCategory = ({ part }: LineupSection): InstrumentCategory =>
    getPartCategory(scope.concert.parts, part);

  function describeSection({ part, declinedPlayers }: LineupSection): string {
    const declinedNames = summarizeList(
      declinedPlayers.map(({ displayName }) => displayName),
      1,
    );
    return joinDetails(
      declinedNames && `${declinedNames} said no`,
      describeSections(listScopeSections(scope, part)),
    );
  }

  const cards = Array.from(groupBy(lineup, getCategory), ([category, sections]) => (
    <Fragment key={category}>
      <SectionHeading title={CATEGORY_LABELS[category]} />
      <ListCard>
        {sections.map((section) => (
          <ListRow
            key={section.part}
            title={section.part}
            subtitle={describeSection(section)}
            trailing={<SectionMarkers section={section} category={category} />}
            onPress={() => onOpen(section.part)}
          />
        ))}
      </ListCard>
    </Fragment>
  ));
  const splitIndex = Math.ceil(cards.length / 2);
  return (
    <TwoPanes>
      {cards.slice(0, splitIndex)}
      {cards.slice(splitIndex)}
    </TwoPanes>
  );
}
