import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { Session, SignInAddress } from '@ripieno/core/contracts/accounts';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { RoundButton } from '../../components/RoundButton';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { goBack } from '../../navigation/rootNavigationRef';
import { useSessionStore } from '../../stores/session';
import { spacing } from '../../theme/tokens';
import { AddressStep } from './AddressStep';
import { FirstProfileStep } from './FirstProfileStep';
import { VerificationStep } from './VerificationStep';

export function SignInScreen({ heading = 'Sign in' }: { heading?: string }): ReactNode {
  const navigation = useNavigation();
  const { key } = useRoute();
  // Unlike `canGoBack`, this follows the stack when signing out removes the screens below.
  const hasScreenBelow = useNavigationState(({ routes }) => routes[0]?.key !== key);
  const isExpired = useSessionStore((state) => state.isExpired);
  const [address, setAddress] = useState<SignInAddress | null>(null);
  const [newSession, setNewSession] = useState<Session | null>(null);

  if (newSession) return <FirstProfileStep session={newSession} />;
  return (
    <ScrollFrame
      header={hasScreenBelow && <RoundButton icon="chevron-back" label="Back" onPress={goBack} />}
    >
      <Column gap="lg" justify="center" style={styles.column}>
        <Column gap="xs" align="center" style={styles.brand}>
          <BrandMark width={132} />
          <Text variant="display" role="heading" aria-level={1} style={styles.name}>
            Ripieno
          </Text>
          <Text variant="field" color="secondary" isCentered>
            Rehearsals, parts and concerts,{'\n'}for everyone in the ensemble.
          </Text>
        </Column>
        {isExpired && (
          <Banner
            icon="time-outline"
            message="You’ve been signed out. Sign in again, and anything unsent will go through."
          />
        )}
        <Card style={styles.card}>
          {address ? (
            <VerificationStep
              address={address}
              onNewUser={setNewSession}
              onBack={() => setAddress(null)}
            />
          ) : (
            <AddressStep heading={heading} onCodeSent={setAddress} />
          )}
        </Card>
        <Button
          variant="link"
          icon="search"
          label="Find a group or a concert"
          onPress={() => navigation.navigate('PublicBrowse', undefined, { pop: true })}
        />
      </Column>
    </ScrollFrame>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: 420, alignSelf: 'center' },
  brand: { marginBottom: spacing.lg },
  name: { fontSize: 46, lineHeight: 58 },
  card: { padding: spacing.xl - 2 },
});
