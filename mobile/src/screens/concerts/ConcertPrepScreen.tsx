import { CommonActions, useNavigation } from '@react-navigation/native';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { toOptions } from '../../components/fields/option';
import { ScreenFrame } from '../../components/frames/ScreenFrame';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Column } from '../../components/Stack';
import { useIsNarrowWindow, useIsWideWindow } from '../../hooks/useLayout';
import { useLiveConcert } from '../../services/concerts';
import { StageEditor } from '../stage/StageEditor';
import { ConcertGate, type ConcertProps } from './ConcertGate';
import { describeRunningTime, getStatusBadge, PREP_TAB_LABELS, type PrepTab } from './labels';
import { PlayersTab } from './players/PlayersTab';
import { ProgrammeTab } from './programme/ProgrammeTab';
import { PublishTab } from './publish/PublishTab';

const TAB_OPTIONS = toOptions(PREP_TAB_LABELS);

function ConcertPrep({
  concert: storedConcert,
  group,
  tab,
}: ConcertProps & { tab: PrepTab }): ReactNode {
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const isWideWindow = useIsWideWindow();
  const { data: concert = storedConcert, refetch } = useLiveConcert(storedConcert.id);
  const openTab = (nextTab: PrepTab): void =>
    navigation.dispatch(CommonActions.setParams({ tab: nextTab }));

  // On a narrow phone the badge would wrap the title, so it shows only what needs attention.
  const showsStatus = !isNarrowWindow || !concert.isPublic || concert.isCancelled;
  const header = (
    <Column style={isWideWindow && styles.wideHeader}>
      <Column fills={isWideWindow}>
        <TitleBar
          title={concert.title}
          subtitle={joinDetails(formatDate(concert.startsAt), describeRunningTime(concert))}
          isName
        >
          {showsStatus && <Badge {...getStatusBadge(concert)} />}
        </TitleBar>
      </Column>
      <View style={isWideWindow && styles.wideTabs}>
        <SegmentedTabs options={TAB_OPTIONS} value={tab} onChange={openTab} />
      </View>
    </Column>
  );

  if (tab === 'stage') {
    return (
      <ScreenFrame header={header} isWide>
        <StageEditor concert={concert} />
      </ScreenFrame>
    );
  }
  return (
    <ScrollFrame
      header={header}
      contentKey={tab}
      onRefresh={refetch}
      offlineMessage="You’re offline. Changes to a concert need a connection."
      isWide
    >
      {tab === 'programme' && <ProgrammeTab concert={concert} group={group} />}
      {tab === 'players' && <PlayersTab concert={concert} onOpenTab={openTab} />}
      {tab === 'publish' && <PublishTab concert={concert} group={group} onOpenTab={openTab} />}
    </ScrollFrame>
  );
}

export function ConcertPrepScreen({
  performanceId,
  tab,
}: {
  performanceId: string;
  tab?: string;
}): ReactNode {
  const knownTab = TAB_OPTIONS.find(({ value }) => value === tab)?.value ?? 'programme';
  return (
    <ConcertGate performanceId={performanceId} title="Prepare concert" requiresManager>
      {(props) => <ConcertPrep {...props} tab={knownTab} />}
    </ConcertGate>
  );
}

const styles = StyleSheet.create({
  wideHeader: { flexDirection: 'row', alignItems: 'center' },
  wideTabs: { width: 360 },
});
