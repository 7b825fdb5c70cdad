import { useNavigation } from '@react-navigation/native';
import type { GroupMatch, GroupResult } from '@ripieno/core/contracts/search';
import { formatInstrumentInSentence } from '@ripieno/core/music/instruments';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { memo, type ReactNode } from 'react';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { GROUP_TYPE_LABELS } from '../../groups/labels';
import { GroupLogo } from '../GroupLogo';
import {
  AUDITION_LABELS,
  describeRehearsalDays,
  describeVacantPart,
  getMemberNoun,
} from '../labels';
import { MatchedText } from '../MatchedText';

interface GroupResultCardProps {
  group: GroupResult;
  query: string;
  /** Of several vacant parts, the one with this key is named. */
  preferredPartKey: string | undefined;
}

function MatchReason({ match, query }: { match: GroupMatch; query: string }): ReactNode {
  const text = (
    <MatchedText
      text={match.kind === 'vacancy' ? formatInstrumentInSentence(match.text) : match.text}
      query={query}
    />
  );
  switch (match.kind) {
    case 'name':
      return <>Name matches: {text}</>;
    case 'location':
      return <>Based in {text}</>;
    case 'vacancy':
      return <>Has a vacancy for {text}</>;
    case 'day':
      return <>Rehearses on {text}</>;
    case 'type':
      return <>An amateur {text}</>;
    case 'intro':
      return <>“{text}”</>;
    case 'pastWork':
    case 'upcomingWork':
      return (
        <>
          {match.kind === 'pastWork' ? 'Played' : 'Plays'} {text} in{' '}
          {formatDate(match.date, 'MMM yyyy')}
        </>
      );
  }
}

function GroupBadges({ group, preferredPartKey }: Omit<GroupResultCardProps, 'query'>): ReactNode {
  const { vacantParts } = group;
  const vacantPart = vacantParts.find(({ key }) => key === preferredPartKey) ?? vacantParts[0];
  const otherPartsSuffix = vacantParts.length > 1 ? ` +${vacantParts.length - 1}` : '';
  if (group.isActive && !vacantPart && !group.audition && group.concertCount === 0) return null;
  return (
    <Row gap="xs" wraps>
      {!group.isActive && <Badge tone="warning" label="Dormant" />}
      {vacantPart && (
        <Badge tone="positive" label={describeVacantPart(vacantPart) + otherPartsSuffix} />
      )}
      {group.audition && <Badge tone="accent" label={AUDITION_LABELS[group.audition]} />}
      {group.concertCount > 0 && <Badge label={formatCount(group.concertCount, 'concert')} />}
    </Row>
  );
}

/** Memoized, because the list renders again on every keystroke. */
export const GroupResultCard = memo(function GroupResultCard({
  group,
  query,
  preferredPartKey,
}: GroupResultCardProps): ReactNode {
  const navigation = useNavigation();
  const description = group.match ? (
    <MatchReason match={group.match} query={query} />
  ) : (
    group.introExcerpt
  );
  return (
    <Card onPress={() => navigation.navigate('GroupPage', { groupId: group.id })}>
      <Row gap="md">
        <GroupLogo name={group.name} source={group.logoRef} />
        <Column gap="none" fills>
          <Text variant="name">{group.name}</Text>
          <Text variant="detail" color="secondary">
            {joinDetails(GROUP_TYPE_LABELS[group.type], group.town || group.region)}
          </Text>
          <Text variant="detail" color="secondary">
            {joinDetails(
              formatCount(group.memberCount, getMemberNoun(group)),
              describeRehearsalDays(group.rehearsalDays),
            )}
          </Text>
        </Column>
      </Row>
      {description ? (
        <Text variant="detail" color="secondary" numberOfLines={group.match ? undefined : 2}>
          {description}
        </Text>
      ) : null}
      <GroupBadges group={group} preferredPartKey={preferredPartKey} />
    </Card>
  );
});
