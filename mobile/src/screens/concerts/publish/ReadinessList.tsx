import { useNavigation } from '@react-navigation/native';
import type { Concert } from '@ripieno/core/contracts/concerts';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { useLibraryWorks } from '../../../services/library';
import { useUnseatedCount } from '../../../services/stage';
import type { PrepTab } from '../labels';
import { listReadinessChecks, type ReadinessCheck } from './readiness';

interface ReadinessListProps {
  concert: Concert;
  eventId: string;
  onOpenTab: (tab: PrepTab) => void;
}

export function ReadinessList({ concert, eventId, onOpenTab }: ReadinessListProps): ReactNode {
  const navigation = useNavigation();
  const { groupId } = concert;
  const checks = listReadinessChecks(concert, {
    libraryWorks: useLibraryWorks(groupId).data,
    unseatedCount: useUnseatedCount(concert),
  });
  const problemCount = checks.filter(({ isReady }) => !isReady).length;

  function openTarget({ target }: ReadinessCheck): void {
    if (target.kind === 'tab') onOpenTab(target.tab);
    else if (target.kind === 'replies') navigation.navigate('Event', { eventId });
    else if (target.workId) navigation.navigate('WorkFiles', { groupId, workId: target.workId });
    else navigation.navigate('Library', { groupId });
  }

  return (
    <>
      <SectionHeading
        title="Ready for the night?"
        note={problemCount > 0 ? `${problemCount} to do` : 'All set'}
      />
      <ListCard>
        {checks.map((check, index) => (
          <ListRow
            key={index}
            leading={
              <IconTile
                size={32}
                icon={check.isReady ? 'checkmark' : 'alert'}
                tone={check.isReady ? 'positive' : 'warning'}
              />
            }
            title={check.title}
            subtitle={check.detail}
            onPress={() => openTarget(check)}
          />
        ))}
      </ListCard>
    </>
  );
}
