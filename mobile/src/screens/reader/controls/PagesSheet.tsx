import type { ReactNode } from 'react';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useBookmarks } from '../../../services/bookmarks';
import { useMarkedPages } from '../../../services/ink';
import type { OpenPart, ReaderPage } from '../readerPages';
import { BookmarkList } from './BookmarkList';
import { PageGrid } from './PageGrid';

interface PagesSheetProps {
  parts: OpenPart[];
  page: ReaderPage;
  onOpenPage: (part: OpenPart, page: number) => void;
  onClose: () => void;
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" color="secondary" role="heading">
        {title}
      </Text>
      <Column gap="none">{children}</Column>
    </Column>
  );
}

/** Jumps to a bookmark, a page or another work of the programme. */
export function PagesSheet({ parts, page, onOpenPage, onClose }: PagesSheetProps): ReactNode {
  const { score } = page.part;
  const bookmarks = useBookmarks().filter(({ partScoreId }) => partScoreId === score.id);
  const markedPages = useMarkedPages(score.id);
  const orphanedPages = markedPages.filter((number) => number > score.pageCount);
  const openPage = (number: number): void => onOpenPage(page.part, number);
  const gridProps = {
    currentPage: page.page,
    markedPages,
    bookmarkedPages: bookmarks.map((bookmark) => bookmark.page),
    onOpenPage: openPage,
  };

  return (
    <Sheet title="Pages" onClose={onClose}>
      <BookmarkList page={page} bookmarks={bookmarks} onOpenPage={openPage} />
      <Section title="Go to page">
        <PageGrid
          pages={Array.from({ length: score.pageCount }, (_, index) => index + 1)}
          {...gridProps}
        />
      </Section>
      {orphanedPages.length > 0 && (
        <Section title="Marked in an earlier file">
          <PageGrid pages={orphanedPages} {...gridProps} />
        </Section>
      )}
      {parts.length > 1 && (
        <Section title="Programme">
          {parts.map((part) => (
            <ListRow
              key={part.score.id}
              title={part.score.workTitle}
              subtitle={`${part.score.composer} · ${part.score.name}`}
              trailing={part === page.part ? <Badge tone="accent" label="Open" /> : undefined}
              onPress={() => onOpenPage(part, 1)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
