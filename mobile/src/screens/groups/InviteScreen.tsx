import { formatDate } from '@ripieno/core/rules/wallClock';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { showToast } from '../../components/overlays/toast';
import { Text } from '../../components/Text';
import { GroupGate } from './GroupGate';

const TITLE = 'Invite members';

async function copyCode(code: string): Promise<void> {
  await setStringAsync(code);
  showToast('Code copied');
}

export function InviteScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title={TITLE} requiresManager>
      {({ name, inviteCode, codeExpiresAt }) => (
        <ScrollFrame header={<TitleBar title={TITLE} subtitle={name} />}>
          {inviteCode !== null && codeExpiresAt !== null && (
            <Card>
              <Text color="secondary" isCentered>
                Anyone with this code can join until {formatDate(codeExpiresAt, 'd MMMM')}.
              </Text>
              <Text variant="title" testID="invite-code" selectable isCentered style={styles.code}>
                {inviteCode}
              </Text>
              <Button icon="copy-outline" label="Copy code" onPress={() => copyCode(inviteCode)} />
            </Card>
          )}
        </ScrollFrame>
      )}
    </GroupGate>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 30, lineHeight: 44, letterSpacing: 4 } });
