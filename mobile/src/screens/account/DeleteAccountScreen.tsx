import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { IconText } from '../../components/IconText';
import { confirmAction } from '../../components/overlays/confirm';
import { showToast } from '../../components/overlays/toast';
import { Text } from '../../components/Text';
import { useMyGroups } from '../../services/groups';
import { shareAccountExport } from '../../services/profile';
import { deleteAccount } from '../../services/session';

const DELETED_ITEMS = [
  'Your profile, photo and sign-in address',
  'Your markings, bookmarks and practice log',
  'Your posts, comments and their photos',
  'Your answers, applications and alerts',
  'Your name among a concert’s players and seats',
];

const RETAINED_ITEMS = [
  'Attendance and dues, under “Former member”, so that your groups’ totals stay right',
  'Events, announcements and music that you added for a group',
];

async function confirmDeletion(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete your account for good?',
    message: 'Your markings, practice log and posts can’t be brought back.',
    confirmLabel: 'Delete for good',
    cancelLabel: 'Keep my account',
  });
  if (!isConfirmed) return;
  await deleteAccount();
  showToast('Your account has been deleted');
}

export function DeleteAccountScreen(): ReactNode {
  const groups = useMyGroups().data ?? [];
  const soleGroups = groups.filter(({ memberCount }) => memberCount === 1);
  const managesOthers = groups.some(
    ({ role, memberCount }) => role === 'manager' && memberCount > 1,
  );
  const deletedItems = [
    ...DELETED_ITEMS,
    ...soleGroups.map(({ name }) => `${name}, where you are the only member`),
  ];
  return (
    <ScrollFrame
      header={<TitleBar title="Delete account" />}
      footer={<Button variant="danger" label="Delete my account" onPress={confirmDeletion} />}
    >
      {managesOthers && (
        <Banner
          tone="warning"
          icon="people-outline"
          message="If you are a group’s only manager, hand it over first: choose the group in your profile."
        />
      )}
      <Card>
        <Text variant="heading" role="heading">
          What goes
        </Text>
        {deletedItems.map((item) => (
          <IconText key={item} icon="close-circle-outline" color="primary" text={item} />
        ))}
      </Card>
      <Card>
        <Text variant="heading" role="heading">
          What stays
        </Text>
        {RETAINED_ITEMS.map((item) => (
          <IconText key={item} icon="checkmark-circle-outline" color="primary" text={item} />
        ))}
      </Card>

      <Button
        variant="secondary"
        icon="download-outline"
        label="Download my data first"
        onPress={shareAccountExport}
      />
    </ScrollFrame>
  );
}
