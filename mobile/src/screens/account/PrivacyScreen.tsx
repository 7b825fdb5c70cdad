import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { ListRow } from '../../components/ListRow';
import { MenuCard } from '../../components/MenuCard';
import { confirmAction } from '../../components/overlays/confirm';
import { SectionHeading } from '../../components/SectionHeading';
import { setUserBlocked, useBlockedUsers } from '../../services/moderation';
import { shareAccountExport, updateUser, useUser } from '../../services/profile';
import { signOutEverywhere } from '../../services/session';
import { NameVisibilityField } from './ProfileFields';

async function confirmSignOutEverywhere(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Sign out everywhere?',
    message:
      'Every device, this one too, needs a new code. Changes that a device hasn’t sent wait there until you sign in again.',
    confirmLabel: 'Sign out all devices',
  });
  if (isConfirmed) await signOutEverywhere();
}

function BlockedPeople(): ReactNode {
  const people = useBlockedUsers().data ?? [];
  if (people.length === 0) return null;
  return (
    <>
      <SectionHeading title="Blocked people" />
      <ListCard>
        {people.map(({ userId, displayName }) => (
          <ListRow
            key={userId}
            title={displayName}
            accessory={
              <Button
                variant="link"
                label="Unblock"
                onPress={() => setUserBlocked(userId, false)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}

export function PrivacyScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <DetailFrame header={<TitleBar title="Privacy and account" />} resource={useUser()}>
      {(user) => (
        <>
          <ListCard>
            <ListRow
              title={user.authSubject}
              subtitle="You sign in with this. Nobody else sees it."
            />
            <NameVisibilityField
              value={user.isNamePublic}
              onChange={(isNamePublic) => updateUser({ isNamePublic })}
            />
          </ListCard>
          <BlockedPeople />
          <MenuCard
            heading="Your account"
            items={[
              { icon: 'download-outline', title: 'Download my data', onPress: shareAccountExport },
              {
                icon: 'phone-portrait-outline',
                title: 'Sign out everywhere',
                onPress: confirmSignOutEverywhere,
              },
              {
                icon: 'trash-outline',
                tone: 'negative',
                title: 'Delete account',
                onPress: () => navigation.navigate('DeleteAccount'),
              },
            ]}
          />
        </>
      )}
    </DetailFrame>
  );
}
