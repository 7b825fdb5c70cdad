import { endpoints } from '@ripieno/core';
import {
  type Session,
  SIGN_IN_CODE_LENGTH,
  type SignInAddress,
} from '@ripieno/core/contracts/accounts';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CodeField } from '../../components/fields/CodeField';
import { SubmitButton } from '../../components/fields/SubmitButton';
import { showToast } from '../../components/overlays/toast';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { completeSignIn, sendSignInCode, verifySignInCode } from '../../services/session';

interface VerificationStepProps {
  address: SignInAddress;
  /** Called instead of signing in when the account has no profile yet. */
  onNewUser: (session: Session) => void;
  onBack: () => void;
}

export function VerificationStep({ address, onNewUser, onBack }: VerificationStepProps): ReactNode {
  const form = useSchemaForm({
    schema: endpoints.createSession.body,
    defaultValues: { ...address, code: '' },
    async onSubmit(input) {
      const session = await verifySignInCode(input);
      if (session.user.displayName) await completeSignIn(session);
      else onNewUser(session);
    },
  });
  const codeField = form.bindField('code');

  async function resendCode(): Promise<void> {
    await sendSignInCode(address);
    codeField.onChange('');
    showToast('A new code is on its way');
  }

  return (
    <>
      <Text variant="subtitle" role="heading">
        Enter your code
      </Text>
      <Text variant="detail" color="secondary">
        We sent it to {address.email ?? address.phone}. It works for ten minutes.
      </Text>
      <CodeField
        label="Sign-in code"
        type="numeric"
        length={SIGN_IN_CODE_LENGTH}
        onComplete={form.submit}
        {...codeField}
      />
      <SubmitButton form={form} label="Sign in" />
      <Row justify="space-between" wraps>
        <Button variant="link" label="Send a new code" onPress={resendCode} />
        <Button variant="link" label="Start again" onPress={onBack} />
      </Row>
    </>
  );
}
