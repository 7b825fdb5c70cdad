import type { ReactNode } from 'react';
import { SectionHeading } from '../../components/SectionHeading';
import { useNoticeSearch } from '../../services/notices';
import { NoticeCard } from './NoticeCard';

/** A group's open notices, for its public page. Renders nothing when it has none. */
export function GroupNoticeList({ groupId }: { groupId: string }): ReactNode {
  const notices = useNoticeSearch({ groupId }).data ?? [];
  if (notices.length === 0) return null;
  return (
    <>
      <SectionHeading title="Looking for" />
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
    </>
  );
}
