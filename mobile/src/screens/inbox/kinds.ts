import type { NotificationKind } from '@ripieno/core/contracts/inbox';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/tokens';

export const KIND_STYLES: Record<NotificationKind, { label: string; icon: IconName; tone: Tone }> =
  {
    announcement: { label: 'Announcements', icon: 'megaphone-outline', tone: 'accent' },
    event: {
      label: 'New, changed and cancelled events',
      icon: 'calendar-outline',
      tone: 'warning',
    },
    reminder: { label: 'Reminders to reply', icon: 'alarm-outline', tone: 'warning' },
    score: { label: 'New versions of my music', icon: 'musical-notes-outline', tone: 'voice' },
    alert: { label: 'Alerts for favourite works', icon: 'heart-outline', tone: 'percussion' },
    application: {
      label: 'Applications to my groups',
      icon: 'person-add-outline',
      tone: 'woodwind',
    },
    decision: { label: 'Answers to my applications', icon: 'mail-open-outline', tone: 'woodwind' },
    membership: { label: 'Membership changes', icon: 'people-outline', tone: 'woodwind' },
    dues: { label: 'Dues', icon: 'wallet-outline', tone: 'brass' },
    post: { label: 'Posts in my groups', icon: 'chatbubbles-outline', tone: 'voice' },
    comment: { label: 'Comments on my posts', icon: 'chatbubble-outline', tone: 'voice' },
  };
