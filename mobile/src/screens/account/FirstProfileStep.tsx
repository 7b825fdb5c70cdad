import { profileSchema, type Session } from '@ripieno/core/contracts/accounts';
import type { ReactNode } from 'react';
import { SubmitButton } from '../../components/fields/SubmitButton';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { completeSignIn } from '../../services/session';
import { ProfileFields } from './ProfileFields';

export function FirstProfileStep({ session }: { session: Session }): ReactNode {
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: session.user,
    onSubmit: (profile) => completeSignIn(session, profile),
  });
  return (
    <>
      <Text variant="subtitle" role="heading">
        Tell us what you play
      </Text>
      <ProfileFields form={form} />
      <SubmitButton form={form} label="Continue" />
    </>
  );
}
