import {
  NOTIFICATION_KINDS,
  type NotificationKind,
  type NotificationSettings,
} from '@ripieno/core/contracts/inbox';
import { type ReactNode, useState } from 'react';
import { ListCard } from '../../components/Card';
import { SwitchField } from '../../components/fields/SwitchField';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import {
  saveNotificationSettings,
  useNotificationSettings,
} from '../../services/notificationSettings';
import { useUser } from '../../services/profile';
import { KIND_STYLES } from './kinds';
import { PermissionBanner } from './PermissionBanner';

function SettingSwitches({ savedSettings }: { savedSettings: NotificationSettings }): ReactNode {
  // Switches move at once, and several can be changed before the first save has finished.
  const [editedSettings, setEditedSettings] = useState<NotificationSettings | null>(null);
  const settings = editedSettings ?? savedSettings;
  const hasEmail = useUser().data?.authSubject.includes('@');

  async function changeSettings(change: Partial<NotificationSettings>): Promise<void> {
    const nextSettings = { ...settings, ...change };
    setEditedSettings(nextSettings);
    try {
      await saveNotificationSettings(nextSettings);
    } catch (error) {
      setEditedSettings(null);
      throw error;
    }
  }

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean): Promise<void> {
    const otherKinds = settings.mutedKinds.filter((mutedKind) => mutedKind !== kind);
    return changeSettings({ mutedKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <>
      <PermissionBanner />
      {hasEmail && (
        <ListCard>
          <SwitchField
            label="Email me what I miss"
            hint="Announcements, event changes, alerts and decisions that are still unread after ten minutes."
            value={settings.isMailEnabled}
            onChange={(isMailEnabled) => changeSettings({ isMailEnabled })}
          />
        </ListCard>
      )}
      <SectionHeading title="Tell me about" />
      <ListCard>
        {NOTIFICATION_KINDS.map((kind) => (
          <SwitchField
            key={kind}
            label={KIND_STYLES[kind].label}
            value={!settings.mutedKinds.includes(kind)}
            onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="secondary" isCentered>
        Whatever you turn off still appears in your inbox.
      </Text>
    </>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  return (
    <DetailFrame header={<TitleBar title="Notifications" />} resource={useNotificationSettings()}>
      {(settings) => <SettingSwitches savedSettings={settings} />}
    </DetailFrame>
  );
}
