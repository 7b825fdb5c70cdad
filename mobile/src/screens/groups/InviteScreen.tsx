import type { Group } from '@ripieno/core/contracts/groups';
import { getInvitePath } from '@ripieno/core/rules/inviteCode';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import { Button } from '../../components/Button';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { HeroCard } from '../../components/HeroCard';
import { MenuCard } from '../../components/MenuCard';
import { confirmAction } from '../../components/overlays/confirm';
import { copyText } from '../../components/overlays/copyText';
import { Placeholder } from '../../components/states/Placeholder';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { getPublicUrl, shareLink } from '../../navigation/shareLink';
import { regenerateInviteCode, shareInvitePoster } from '../../services/management';
import { lightTheme, radii, spacing } from '../../theme/tokens';
import { GroupGate } from './GroupGate';

const TITLE = 'Invite members';

async function confirmRegeneration(groupId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Make a new code?',
    message:
      'The current code stops working, and so do its links and posters. Members are not affected.',
    confirmLabel: 'Replace the code',
  });
  if (isConfirmed) await regenerateInviteCode(groupId);
}

function Invitation({ group }: { group: Group }): ReactNode {
  const now = useNow();
  const { id, name, inviteCode, codeExpiresAt } = group;
  if (!inviteCode || !codeExpiresAt || now >= new Date(codeExpiresAt)) {
    return (
      <Placeholder
        icon="key-outline"
        title="Your code has expired"
        message="A code lasts 30 days, so that an old poster lets nobody in."
        action={{ label: 'Make a new code', onPress: () => regenerateInviteCode(id) }}
      />
    );
  }
  const path = getInvitePath(inviteCode);
  return (
    <>
      <HeroCard style={styles.card}>
        <View role="img" aria-label="QR code of the invitation" style={styles.qrCode}>
          <QrCode value={getPublicUrl(path)} size={180} color={lightTheme.colors.text} />
        </View>
        <Text
          variant="title"
          color="onSolid"
          testID="invite-code"
          selectable
          isCentered
          style={styles.code}
        >
          {inviteCode}
        </Text>
        <Text variant="detail" color="onSolid" isCentered>
          Anyone with this code can join until {formatDate(codeExpiresAt, 'd\u00A0MMMM')}.
        </Text>
      </HeroCard>
      <Button
        icon="copy-outline"
        label="Copy code"
        onPress={() => copyText(inviteCode, 'Code copied')}
      />
      <MenuCard
        items={[
          {
            icon: 'share-outline',
            title: 'Share a link',
            subtitle: 'It fills in the code',
            onPress: () => shareLink(path, `Join ${name} on Ripieno`),
          },
          {
            icon: 'print-outline',
            title: 'Print a poster',
            subtitle: 'For the rehearsal room door',
            onPress: () => shareInvitePoster(group),
          },
          {
            icon: 'refresh',
            tone: 'warning',
            title: 'Make a new code',
            onPress: () => confirmRegeneration(id),
          },
        ]}
      />
    </>
  );
}

export function InviteScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title={TITLE} requiresManager>
      {(group) => (
        <ScrollFrame header={<TitleBar title={TITLE} subtitle={group.name} />}>
          <Invitation group={group} />
        </ScrollFrame>
      )}
    </GroupGate>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  qrCode: {
    padding: spacing.xl - 4,
    borderRadius: radii.card,
    backgroundColor: lightTheme.colors.surface,
  },
  code: { fontSize: 30, lineHeight: 36, letterSpacing: 4 },
});
