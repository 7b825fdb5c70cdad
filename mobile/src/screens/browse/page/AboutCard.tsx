import type { GroupPage } from '@ripieno/core/contracts/groupPages';
import { countCharacters, joinDetails } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import {
  AUDITION_LABELS,
  describeRehearsalDays,
  describeVacantPart,
  LEVEL_LABELS,
} from '../labels';

const LONG_INTRO_LENGTH = 700;
const COLLAPSED_LINE_COUNT = 7;

function Introduction({ text }: { text: string }): ReactNode {
  const [isExpanded, setExpanded] = useState(false);
  if (text === '')
    return <Text color="secondary">This group hasn’t written an introduction yet.</Text>;
  const isCollapsed = !isExpanded && countCharacters(text) > LONG_INTRO_LENGTH;
  return (
    <>
      <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
      {isCollapsed && (
        <Button
          variant="link"
          label="Read more"
          onPress={() => setExpanded(true)}
          style={styles.link}
        />
      )}
    </>
  );
}

export function AboutCard({ page }: { page: GroupPage }): ReactNode {
  const { level, audition, fees, conductor, website, vacantParts } = page;
  const rehearsalTime = `${describeRehearsalDays(page.rehearsalDays)} ${page.rehearsalTime}`.trim();
  const rehearsals = joinDetails(rehearsalTime, page.rehearsalVenue);
  const terms = joinDetails(level && LEVEL_LABELS[level], audition && AUDITION_LABELS[audition]);
  return (
    <Card>
      <Introduction text={page.intro} />
      {[rehearsals, terms, fees, conductor, website].some(Boolean) && (
        <Column gap="sm">
          <IconText icon="calendar-outline" text={rehearsals} />
          <IconText icon="ribbon-outline" text={terms} />
          <IconText icon="wallet-outline" text={fees} />
          <IconText icon="person-outline" text={conductor && `Conducted by ${conductor}`} />
          {website !== '' && (
            <Touchable role="link" onPress={() => Linking.openURL(website)} style={styles.link}>
              <IconText
                icon="globe-outline"
                color="accent"
                text={website.replace(/^https?:\/\/(www\.)?|\/$/g, '')}
              />
            </Touchable>
          )}
        </Column>
      )}
      {vacantParts.length > 0 && (
        <Row wraps>
          {vacantParts.map((vacantPart) => (
            <Badge key={vacantPart.part} tone="positive" label={describeVacantPart(vacantPart)} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the gaps around the link instead of adding to them.
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -spacing.md,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
});
