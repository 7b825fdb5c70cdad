import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { IconText } from '../../components/IconText';
import { MenuCard } from '../../components/MenuCard';
import { confirmAction } from '../../components/overlays/confirm';
import { copyText } from '../../components/overlays/copyText';
import { SectionHeading } from '../../components/SectionHeading';
import { Placeholder } from '../../components/states/Placeholder';
import { ResourceView } from '../../components/states/ResourceView';
import {
  createCalendarFeed,
  deleteCalendarFeed,
  useCalendarFeed,
} from '../../services/calendarFeed';
import { usePreferencesStore } from '../../stores/preferences';

const LEAD_OPTIONS = [
  { value: 60, label: '1 hour' },
  { value: 120, label: '2 hours' },
  { value: 240, label: '4 hours' },
  { value: 1440, label: '1 day' },
  { value: null, label: 'Off' },
];

const REMINDER_HINT = Platform.select({
  web: 'Counted from the call time, if there is one. A browser reminds you only while Ripieno is open.',
  default: 'Counted from the call time, if there is one. It works without a signal.',
});

async function confirmRevocation(confirmLabel: string, revoke: () => Promise<void>): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `${confirmLabel}?`,
    message: 'The current link stops working, and calendars that use it get no more updates.',
    confirmLabel,
  });
  if (isConfirmed) await revoke();
}

function FeedOptions({ url }: { url: string }): ReactNode {
  const webcalUrl = url.replace(/^https?/, 'webcal');
  return (
    <>
      <MenuCard
        items={[
          Platform.OS !== 'android' && {
            icon: 'calendar-outline',
            title: 'Open in my calendar app',
            subtitle: 'Apple Calendar, or Outlook on a computer',
            onPress: () => Linking.openURL(webcalUrl),
          },
          {
            icon: 'copy-outline',
            tone: 'woodwind',
            title: 'Copy the link',
            subtitle: 'For Google Calendar or Outlook.com',
            onPress: () => copyText(url, 'Link copied'),
          },
        ]}
      />
      <Card>
        <IconText
          icon="link-outline"
          text="On Google Calendar’s website, paste it under Other calendars, From URL. On Outlook’s, under Add calendar, Subscribe from web."
        />
        <IconText
          icon="sync-outline"
          text="Changes arrive when your calendar next checks, which can take up to a day."
        />
        <IconText
          icon="lock-closed-outline"
          text="Anyone who has the link can see your schedule, so keep it to yourself."
        />
        <Button
          variant="secondary"
          label="Replace the link"
          onPress={() => confirmRevocation('Replace the link', createCalendarFeed)}
        />
        <Button
          variant="danger"
          label="Turn the link off"
          onPress={() => confirmRevocation('Turn the link off', deleteCalendarFeed)}
        />
      </Card>
    </>
  );
}

export function CalendarFeedScreen(): ReactNode {
  const leadMinutes = usePreferencesStore((state) => state.reminderLeadMinutes);
  return (
    <ScrollFrame header={<TitleBar title="Calendar and reminders" />}>
      <SectionHeading title="Your own calendar" />
      <ResourceView resource={useCalendarFeed()} skeletonCardCount={1}>
        {({ url }) =>
          url ? (
            <FeedOptions url={url} />
          ) : (
            <Placeholder
              icon="calendar-outline"
              title="Subscribe once"
              message="A private link keeps the rehearsals and concerts of all your groups in Google Calendar, Apple Calendar or Outlook."
              action={{ label: 'Create my link', onPress: createCalendarFeed }}
            />
          )
        }
      </ResourceView>
      <SectionHeading title="Reminders on this device" />
      <Card>
        <ChoiceField
          label="Before events I’ve said yes to"
          hint={REMINDER_HINT}
          options={LEAD_OPTIONS}
          value={leadMinutes}
          onChange={(reminderLeadMinutes) => usePreferencesStore.setState({ reminderLeadMinutes })}
        />
      </Card>
    </ScrollFrame>
  );
}
