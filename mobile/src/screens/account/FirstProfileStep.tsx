import { profileSchema, type Session } from '@ripieno/core/contracts/accounts';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { SubmitButton } from '../../components/fields/SubmitButton';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { Column } from '../../components/Stack';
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
  const header = (
    <Column gap="none">
      <Text variant="title" role="heading" aria-level={1}>
        Welcome to Ripieno
      </Text>
      <Text color="secondary">Tell us what you play or sing.</Text>
    </Column>
  );
  return (
    <ScrollFrame header={header} footer={<SubmitButton form={form} label="Continue" />}>
      <Card>
        <ProfileFields form={form} />
      </Card>
    </ScrollFrame>
  );
}
