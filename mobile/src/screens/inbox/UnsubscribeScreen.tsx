import { type ReactNode, useState } from 'react';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { Placeholder } from '../../components/states/Placeholder';
import { unsubscribeFromMail } from '../../services/notificationSettings';

/** Waits for a press, because mail scanners open links. */
export function UnsubscribeScreen({ token }: { token: string }): ReactNode {
  const [isDone, setDone] = useState(false);
  return (
    <ScrollFrame header={<TitleBar title="Emails from Ripieno" />}>
      {isDone ? (
        <Placeholder
          icon="checkmark-circle-outline"
          title="Emails are off"
          message="You can turn them on again in your profile, under Notifications."
        />
      ) : (
        <Placeholder
          icon="mail-outline"
          title="Stop emails about unread updates?"
          message="Updates stay in your inbox in the app, and sign-in codes still arrive."
          action={{
            label: 'Stop emails',
            onPress: () => unsubscribeFromMail(token).then(() => setDone(true)),
          }}
        />
      )}
    </ScrollFrame>
  );
}
