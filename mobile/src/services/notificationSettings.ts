import { endpoints } from '@ripieno/core';
import type { NotificationSettings } from '@ripieno/core/contracts/inbox';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiQuery } from '../offline/queries';

export function useNotificationSettings(): Resource<NotificationSettings> {
  return useApiQuery(endpoints.getNotificationSettings, {});
}

export function saveNotificationSettings(
  body: NotificationSettings,
): Promise<NotificationSettings> {
  return sendWrite(endpoints.saveNotificationSettings, { body });
}

export async function unsubscribeFromMail(token: string): Promise<void> {
  await sendWrite(endpoints.unsubscribeFromMail, { params: { token } });
}
