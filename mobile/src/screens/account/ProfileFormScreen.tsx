import { profileSchema, type User } from '@ripieno/core/contracts/accounts';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { PictureField } from '../../components/fields/PictureField';
import { ResourceGate } from '../../components/frames/DetailFrame';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../navigation/rootNavigationRef';
import { setAvatar, updateUser, useUser } from '../../services/profile';
import { ProfileFields } from './ProfileFields';

const header = <TitleBar title="Edit profile" />;

function ProfileForm({ user }: { user: User }): ReactNode {
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: user,
    onSubmit: (profile) => updateUser(profile).then(goBack),
  });
  return (
    <FormFrame header={header} form={form} submitLabel="Save profile">
      <Card>
        <PictureField label="photo" shape="round" value={user.avatarRef} onChange={setAvatar} />
        <ProfileFields form={form} />
      </Card>
    </FormFrame>
  );
}

export function ProfileFormScreen(): ReactNode {
  return (
    <ResourceGate header={header} resource={useUser()}>
      {(user) => <ProfileForm user={user} />}
    </ResourceGate>
  );
}
