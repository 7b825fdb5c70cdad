import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import type { PushHandler } from '../ports/pushGateway';
import { markItemRead } from '../services/inbox';
import { setActiveGroupId } from '../stores/preferences';

/** Opens what a notification or inbox item is about, in its own group, and marks it as read. */
export function useOpenNotification(): PushHandler {
  const linkTo = useLinkTo();
  return useCallback(
    ({ id, groupId, link }) => {
      if (groupId) setActiveGroupId(groupId);
      linkTo(link);
      markItemRead(id);
    },
    [linkTo],
  );
}
