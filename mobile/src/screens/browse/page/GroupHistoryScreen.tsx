import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { SearchField } from '../../../components/fields/SearchField';
import { ScreenFrame } from '../../../components/frames/ScreenFrame';
import { TitleBar } from '../../../components/frames/TitleBar';
import type { PlaceholderProps } from '../../../components/states/Placeholder';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useGroupPage, useGroupPerformances } from '../../../services/browse';
import { useIsManager } from '../../../services/groups';
import { PerformanceTimeline } from '../performances/PerformanceTimeline';
import { HistoryActions } from './HistoryActions';

const NO_HISTORY: PlaceholderProps = {
  icon: 'time-outline',
  title: 'No past concerts yet',
  message: 'Published concerts move here once they’ve taken place.',
};

export function GroupHistoryScreen({
  groupId,
  text: initialText = '',
}: {
  groupId: string;
  text?: string;
}): ReactNode {
  const [text, setText] = useState(initialText);
  const q = useDebouncedValue(text.trim());
  const page = useGroupPage(groupId).data;
  const history = useGroupPerformances(groupId, { period: 'past', q });
  const isManager = useIsManager(groupId);
  const noMatch: PlaceholderProps = {
    icon: 'search-outline',
    title: 'Not in this history',
    message: `No past concert here matches “${q}”.`,
    action: { label: 'Show all concerts', onPress: () => setText('') },
  };
  const header = (
    <>
      <TitleBar
        title="History"
        subtitle={page && joinDetails(page.name, formatCount(page.concertCount, 'concert'))}
      />
      <SearchField label="Search by composer or work" value={text} onChange={setText} />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <PerformanceTimeline
        key={q}
        resource={history}
        query={q}
        headingUnit="year"
        showsGroups={false}
        intro={isManager && !q && <HistoryActions groupId={groupId} />}
        empty={q ? noMatch : NO_HISTORY}
      />
    </ScreenFrame>
  );
}
