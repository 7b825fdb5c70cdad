import type { GroupPage } from '@ripieno/core/contracts/groupPages';
import { joinDetails } from '@ripieno/core/rules/text';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { HeroCard } from '../../../components/HeroCard';
import { Picture } from '../../../components/Picture';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { PictureSource } from '../../../services/pictures';
import { gradients } from '../../../theme/tokens';
import { GROUP_TYPE_LABELS } from '../../groups/labels';
import { GroupLogo } from '../GroupLogo';
import { getMemberNoun } from '../labels';

interface GroupHeroProps {
  page: GroupPage;
  logo: PictureSource | null;
  cover: PictureSource | null;
  style?: StyleProp<ViewStyle>;
}

/** The top of a group's page, on its cover photo or else on the drawn cover. */
export function GroupHero({ page, logo, cover, style }: GroupHeroProps): ReactNode {
  const figures = [
    { count: page.memberCount, noun: getMemberNoun(page) },
    { count: page.concertCount, noun: 'concert' },
    { count: page.composerCount, noun: 'composer' },
  ].filter(({ count }) => count > 0);
  return (
    <HeroCard style={style}>
      {cover !== null && (
        <>
          <Picture source={cover} style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={gradients.photoScrim}
            locations={[0, 0.4]}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      <Row gap="md" style={cover !== null && styles.belowPhoto}>
        {logo !== null && <GroupLogo name={page.name} source={logo} size={56} />}
        <Column gap="none" fills>
          <Text variant="display" color="onSolid" role="heading" aria-level={1}>
            {page.name}
          </Text>
          <Text variant="detail" color="onSolid">
            {joinDetails(
              GROUP_TYPE_LABELS[page.type],
              ...new Set([page.town, page.region]),
              page.foundedYear !== null && `since ${page.foundedYear}`,
            )}
          </Text>
        </Column>
      </Row>
      <Row gap="xl" wraps>
        {figures.map(({ count, noun }) => (
          <Column key={noun} gap="none" accessible>
            <Text variant="subtitle" color="onSolid">
              {count.toLocaleString('en')}
            </Text>
            <Text variant="detail" color="onSolid">
              {count === 1 ? noun : `${noun}s`}
            </Text>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ belowPhoto: { marginTop: 64 } });
