import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { useMarkedPages } from '../../../services/ink';
import { useShorterFileNotice } from '../../../services/shorterFileNotices';
import { isShowingEarlierFile, type OpenPart, type ReaderPage } from '../readerPages';

interface PartNoticesProps {
  page: ReaderPage;
  onOpenPage: (part: OpenPart, page: number) => void;
}

/** Says when the file in view is not the current one, or when marks lie past its end. */
export function PartNotices({ page: { part, page }, onOpenPage }: PartNoticesProps): ReactNode {
  const { score, file } = part;
  const orphanedPages = useMarkedPages(score.id, score.pageCount + 1);
  const [firstOrphanedPage] = orphanedPages;
  const { isDismissed, dismissNotice } = useShorterFileNotice(score);

  if (file.data?.isOutdated) {
    return (
      <Banner
        tone="onSolid"
        icon="cloud-offline-outline"
        message="There is a new file, but it couldn’t be downloaded. This is your saved copy."
        action={{ label: 'Try again', onPress: file.refetch }}
      />
    );
  }
  if (isShowingEarlierFile(part)) {
    return (
      <Banner
        tone="onSolid"
        icon="time-outline"
        message="This file has been replaced."
        action={{
          label: 'Open current',
          onPress: () => onOpenPage(part, Math.min(page, score.pageCount)),
        }}
      />
    );
  }
  if (firstOrphanedPage === undefined || isDismissed) return null;
  const pagesText =
    orphanedPages.length === 1
      ? `page ${firstOrphanedPage}`
      : formatCount(orphanedPages.length, 'page');
  return (
    <Banner
      tone="onSolid"
      icon="flag-outline"
      message={`The new file is shorter. Your marks on ${pagesText} of the earlier one are kept.`}
      action={{ label: 'Show', onPress: () => onOpenPage(part, firstOrphanedPage) }}
      onDismiss={dismissNotice}
    />
  );
}
