import { useNavigation } from '@react-navigation/native';
import type { Concert } from '@ripieno/core/contracts/concerts';
import type { LineupSection } from '@ripieno/core/music/lineup';
import { findNoticeRefusal } from '@ripieno/core/rules/notices';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { useNow } from '../../../hooks/useNow';
import { useGroupNotices } from '../../../services/notices';
import { spacing } from '../../../theme/tokens';

interface FindGuestsButtonProps {
  concert: Concert;
  lineup: LineupSection[];
}

/** Leads to the concert's open guest notice, or else starts one for the parts that are short. */
export function FindGuestsButton({ concert, lineup }: FindGuestsButtonProps): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { groupId, eventId } = concert;
  const notices = useGroupNotices(groupId);
  const guestNotice = notices.data?.find(
    (notice) =>
      notice.kind === 'guest' && notice.eventId === eventId && !findNoticeRefusal(notice, now),
  );

  function openNotice(): void {
    if (guestNotice) return navigation.navigate('Notice', { noticeId: guestNotice.id });
    const parts = lineup
      .filter(({ gapPositions }) => gapPositions.length > 0)
      .map(({ part }) => part);
    navigation.navigate('NoticeForm', {
      groupId,
      eventId: eventId ?? undefined,
      parts: parts.join('|'),
    });
  }

  return (
    <Button
      variant="link"
      label={guestNotice ? 'See notice' : 'Find guests'}
      isDisabled={!notices.data && !notices.error}
      onPress={openNotice}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -spacing.md } });
