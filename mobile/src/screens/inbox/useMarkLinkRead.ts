import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { markItemRead, useUnreadItems } from '../../services/inbox';

/** While the screen at `link` is in view, marks the inbox items that lead to it as read. */
export function useMarkLinkRead(link: string): void {
  const itemId = useUnreadItems().find((item) => item.link === link)?.id;
  useFocusEffect(
    useCallback(() => {
      if (itemId) markItemRead(itemId);
    }, [itemId]),
  );
}
