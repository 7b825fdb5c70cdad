import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme/tokens';
import { defineStyles } from '../../../theme/useTheme';

const ICON_SIZE = 13;

interface PageGridProps {
  pages: number[];
  currentPage: number;
  markedPages: number[];
  bookmarkedPages: number[];
  onOpenPage: (page: number) => void;
}

export function PageGrid({
  pages,
  currentPage,
  markedPages,
  bookmarkedPages,
  onOpenPage,
}: PageGridProps): ReactNode {
  const styles = useStyles();
  return (
    <Row wraps>
      {pages.map((page) => {
        const isCurrent = page === currentPage;
        const isMarked = markedPages.includes(page);
        const iconColor = isCurrent ? 'onSolid' : 'accent';
        return (
          <Touchable
            key={page}
            aria-label={isMarked ? `Page ${page}, marked` : `Page ${page}`}
            onPress={() => onOpenPage(page)}
            style={[styles.tile, isMarked && styles.marked, isCurrent && styles.current]}
          >
            <Text variant="heading" color={isCurrent ? 'onSolid' : 'primary'}>
              {page}
            </Text>
            <Row gap="xs" style={styles.icons}>
              {isMarked && <Icon name="pencil" size={ICON_SIZE} color={iconColor} />}
              {bookmarkedPages.includes(page) && (
                <Icon name="bookmark" size={ICON_SIZE} color={iconColor} />
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  tile: {
    minWidth: 49,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: ICON_SIZE,
    borderRadius: spacing.sm,
    backgroundColor: colors.control,
  },
  marked: { backgroundColor: tones.accent.tint },
  current: { backgroundColor: tones.accent.solid },
  icons: { height: ICON_SIZE + 2 },
}));
