import type { Invitation } from '@ripieno/core/contracts/members';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@ripieno/core/rules/inviteCode';
import { joinDetails } from '@ripieno/core/rules/text';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CodeField } from '../../components/fields/CodeField';
import { PartField } from '../../components/fields/PartField';
import { SubmitButton } from '../../components/fields/SubmitButton';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { openTab } from '../../navigation/rootNavigationRef';
import { joinGroup, previewInvitation } from '../../services/members';
import { usePushPermission } from '../../services/pushPermission';
import { GROUP_TYPE_LABELS } from './labels';

type CheckedInvitation = Invitation & { code: string };

const codeSchema = z.object({
  code: z.string().length(INVITE_CODE_LENGTH, 'Enter all eight characters.'),
});

const header = <TitleBar title="Join a group" />;

function CodeStep({
  initialCode,
  onChecked,
}: {
  initialCode: string;
  onChecked: (invitation: CheckedInvitation) => void;
}): ReactNode {
  const form = useSchemaForm({
    schema: codeSchema,
    defaultValues: { code: normalizeInviteCode(initialCode) },
    onSubmit: async ({ code }) => onChecked({ ...(await previewInvitation(code)), code }),
  });
  const submitLinkedCode = useEffectEvent(form.submit);
  useEffect(() => {
    if (initialCode) void submitLinkedCode();
  }, [initialCode]);

  return (
    <ScrollFrame header={header}>
      <Card>
        <Text variant="heading">Enter your invite code</Text>
        <Text variant="detail" color="secondary">
          It has eight letters and digits.
        </Text>
        <CodeField
          label="Invite code"
          type="alphanumeric"
          length={INVITE_CODE_LENGTH}
          onComplete={form.submit}
          {...form.bindField('code')}
        />
        <Text variant="detail" color="secondary">
          A code stops working after 30 days, or when it is replaced. Ask a manager for the current
          code.
        </Text>
        <SubmitButton form={form} label="Continue" />
      </Card>
    </ScrollFrame>
  );
}

function PartStep({ invitation }: { invitation: CheckedInvitation }): ReactNode {
  const [part, setPart] = useState(invitation.suggestedPart);
  const { requestPermission } = usePushPermission();

  async function handleJoin(): Promise<void> {
    await joinGroup({ code: invitation.code, part });
    openTab('Home');
    void requestPermission();
  }

  return (
    <ScrollFrame header={header} footer={<Button label="Join group" onPress={handleJoin} />}>
      <HeroCard>
        <Text variant="display" color="onSolid">
          {invitation.name}
        </Text>
        <Text color="onSolid">
          {joinDetails(GROUP_TYPE_LABELS[invitation.type], invitation.region)}
        </Text>
      </HeroCard>
      <Card>
        <PartField label="Your part" parts={invitation.parts} value={part} onChange={setPart} />
      </Card>
    </ScrollFrame>
  );
}

export function JoinGroupScreen({ code = '' }: { code?: string }): ReactNode {
  const [invitation, setInvitation] = useState<CheckedInvitation | null>(null);
  return invitation ? (
    <PartStep invitation={invitation} />
  ) : (
    <CodeStep key={code} initialCode={code} onChecked={setInvitation} />
  );
}
