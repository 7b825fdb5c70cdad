import { useNavigation } from '@react-navigation/native';
import type { Concert } from '@ripieno/core/contracts/concerts';
import { hasEnded } from '@ripieno/core/rules/locks';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MenuCard } from '../../../components/MenuCard';
import { confirmAction } from '../../../components/overlays/confirm';
import { showToast } from '../../../components/overlays/toast';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { TwoPanes } from '../../../components/TwoPanes';
import { useNow } from '../../../hooks/useNow';
import { goBack } from '../../../navigation/rootNavigationRef';
import { deleteConcert, setConcertPublication, shareProgramme } from '../../../services/concerts';
import type { ConcertProps } from '../ConcertGate';
import type { PrepTab } from '../labels';
import { ReadinessList } from './ReadinessList';

async function publishConcert({ id }: Concert): Promise<void> {
  await setConcertPublication(id, true);
  showToast('The concert is published');
}

async function unpublishConcert({ id }: Concert): Promise<void> {
  await setConcertPublication(id, false);
  showToast('The concert is a draft again', {
    label: 'Undo',
    onPress: () => setConcertPublication(id, true),
  });
}

async function confirmDeletion({ id, title }: Concert): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete ${title}?`,
    message: 'Its programme, chairs, stage plan and list of performers are lost for good.',
    confirmLabel: 'Delete for good',
  });
  if (!isConfirmed) return;
  await deleteConcert(id);
  goBack();
}

function PublicationCard({ concert, group }: ConcertProps): ReactNode {
  const navigation = useNavigation();
  const { isPublic } = concert;
  return (
    <Card>
      <Text color="secondary">
        {isPublic
          ? 'This concert is published. Changes to its programme show at once.'
          : 'Only your group can see this draft. Publishing lists it in Browse and, before the concert, alerts those who follow its works.'}
      </Text>
      {!group.isPublic && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          message={`${group.name} isn’t listed in search, so its concerts stay hidden until it is.`}
        />
      )}
      <Button
        variant="secondary"
        icon="eye-outline"
        label={isPublic ? 'Open public page' : 'Preview'}
        onPress={() => navigation.navigate('Performance', { performanceId: concert.id })}
      />
      {isPublic ? (
        <Button
          variant="secondary"
          icon="eye-off-outline"
          label="Unpublish"
          onPress={() => unpublishConcert(concert)}
        />
      ) : (
        <Button label="Publish concert" onPress={() => publishConcert(concert)} />
      )}
    </Card>
  );
}

export function PublishTab({
  concert,
  group,
  onOpenTab,
}: ConcertProps & { onOpenTab: (tab: PrepTab) => void }): ReactNode {
  const navigation = useNavigation();
  const { eventId, isCancelled } = concert;
  const params = { performanceId: concert.id };
  const isPast = hasEnded(concert, useNow());
  return (
    <TwoPanes>
      <>
        {isCancelled && (
          <Banner
            tone="negative"
            icon="close-circle-outline"
            message="This concert is cancelled. You can reinstate it in the schedule."
          />
        )}
        {!isCancelled && !isPast && eventId !== null && (
          <ReadinessList concert={concert} eventId={eventId} onOpenTab={onOpenTab} />
        )}
        {!isCancelled && isPast && (
          <MenuCard
            heading="After the concert"
            tone="warning"
            items={[
              {
                icon: 'ribbon-outline',
                title: 'Performers',
                subtitle: 'Check and correct who took part',
                onPress: () => navigation.navigate('ConcertPerformers', params),
              },
            ]}
          />
        )}
      </>
      <>
        <SectionHeading title="Public page" />
        <PublicationCard concert={concert} group={group} />
        <MenuCard
          items={[
            {
              icon: 'print-outline',
              title: 'Print programme',
              subtitle: 'A PDF with the works and performers',
              onPress: () => shareProgramme(concert),
            },
            {
              icon: 'person-outline',
              title: 'Your concert page',
              subtitle: 'Each member has one, with their parts and seat',
              onPress: () => navigation.navigate('Concert', params),
            },
            eventId !== null && {
              icon: 'calendar-outline',
              title: 'In the schedule',
              subtitle: 'Replies, roll call and cancelling',
              onPress: () => navigation.navigate('Event', { eventId }),
            },
          ]}
        />
        {(isCancelled || eventId === null) && (
          <Button
            variant="danger"
            label="Delete concert"
            onPress={() => confirmDeletion(concert)}
          />
        )}
      </>
    </TwoPanes>
  );
}
