import { useNavigation } from '@react-navigation/native';
import { MAX_HISTORY_MEGABYTES } from '@ripieno/core/contracts/history';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { shareHistoryTemplate } from '../../services/history';

export function ImportInstructions({ groupId }: { groupId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <HeroCard>
        <Text variant="display" color="onSolid" role="heading">
          Bring in your past seasons
        </Text>
        <Text color="onSolid">
          They fill your group’s page, and help players find you by the music you’ve played.
        </Text>
      </HeroCard>
      <ListCard>
        <ListRow
          leading={<IconTile icon="grid-outline" />}
          title="One row for each work"
          subtitle="Date, Composer and Work are needed. Time, Title, Venue and Conductor are optional."
        />
        <ListRow
          leading={<IconTile icon="save-outline" tone="warning" />}
          title="Save it as CSV UTF-8"
          subtitle={`Any spreadsheet will do, up to ${MAX_HISTORY_MEGABYTES} MB.`}
        />
        <ListRow
          leading={<IconTile icon="eye-outline" tone="positive" />}
          title="Check before you import"
          subtitle="You’ll see every concert first. Those you already have are skipped."
        />
      </ListCard>
      <Button
        variant="secondary"
        icon="download-outline"
        label="Download the template"
        onPress={shareHistoryTemplate}
      />
      <Button
        variant="link"
        label="Add one concert by hand"
        onPress={() => navigation.navigate('PastConcertForm', { groupId })}
      />
    </>
  );
}
