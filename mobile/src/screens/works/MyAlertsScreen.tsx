import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/overlays/toast';
import { RoundButton } from '../../components/RoundButton';
import { setWorkAlert, useWorkAlerts } from '../../services/works';
import { openBrowseSegment } from '../browse/openBrowseSegment';

function browseWorks(): void {
  openBrowseSegment('works');
}

async function turnAlertOff(workId: string): Promise<void> {
  await setWorkAlert(workId, false);
  showToast('Alert turned off', { label: 'Undo', onPress: () => setWorkAlert(workId, true) });
}

export function MyAlertsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListFrame
      header={
        <TitleBar title="My alerts" subtitle="Works you’d like to hear">
          <RoundButton icon="add" label="Find a work" onPress={browseWorks} />
        </TitleBar>
      }
      resource={useWorkAlerts()}
      getKey={({ id }) => id}
      empty={{
        icon: 'notifications-outline',
        title: 'No alerts yet',
        message:
          'Turn on the alert for a work you love, and we’ll tell you when a group announces it.',
        action: { label: 'Browse works', onPress: browseWorks },
      }}
      renderItem={({ id, title, composer, nextDate }) => (
        <ListCard>
          <ListRow
            title={title}
            titleVariant="name"
            subtitle={joinDetails(
              composer,
              nextDate && `next on ${formatDate(nextDate, 'd MMM yyyy')}`,
            )}
            onPress={() => navigation.navigate('Work', { workId: id })}
            accessory={
              <RoundButton
                surface="card"
                icon="notifications-off-outline"
                label={`Turn off the alert for ${title}`}
                onPress={() => turnAlertOff(id)}
              />
            }
          />
        </ListCard>
      )}
    />
  );
}
