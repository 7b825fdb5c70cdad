import { type SignInAddress, signInAddressSchema } from '@ripieno/core/contracts/accounts';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/fields/SubmitButton';
import { TextField } from '../../components/fields/TextField';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { sendSignInCode, useIsPhoneSignInOffered } from '../../services/session';

const METHODS = {
  email: { label: 'Email', inputMode: 'email', intro: 'We’ll email you a six-digit code.' },
  phone: { label: 'Mobile number', inputMode: 'tel', intro: 'We’ll text you a six-digit code.' },
} as const;

interface AddressStepProps {
  heading: string;
  onCodeSent: (address: SignInAddress) => void;
}

function AddressForm({
  method,
  onCodeSent,
}: Pick<AddressStepProps, 'onCodeSent'> & { method: keyof typeof METHODS }): ReactNode {
  const { label, inputMode, intro } = METHODS[method];
  const form = useSchemaForm({
    schema: signInAddressSchema,
    defaultValues: { [method]: '' },
    async onSubmit(address) {
      await sendSignInCode(address);
      onCodeSent(address);
    },
  });
  return (
    <>
      <Text variant="detail" color="secondary">
        {intro}
      </Text>
      <TextField
        label={label}
        inputMode={inputMode}
        autoComplete={inputMode}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => void form.submit()}
        {...form.bindField(method)}
      />
      <SubmitButton form={form} label="Send code" />
    </>
  );
}

export function AddressStep({ heading, onCodeSent }: AddressStepProps): ReactNode {
  const [usesPhone, setUsesPhone] = useState(false);
  const isPhoneOffered = useIsPhoneSignInOffered();
  const method = usesPhone ? 'phone' : 'email';
  return (
    <>
      <Text variant="subtitle" role="heading">
        {heading}
      </Text>
      <AddressForm key={method} method={method} onCodeSent={onCodeSent} />
      {isPhoneOffered && (
        <Button
          variant="link"
          label={usesPhone ? 'Use my email instead' : 'Use my mobile instead'}
          onPress={() => setUsesPhone(!usesPhone)}
        />
      )}
    </>
  );
}
