import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import { groupSettingsSchema } from '@ripieno/core/contracts/management';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { toOptions } from '../../components/fields/option';
import { TextField } from '../../components/fields/TextField';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { MenuCard } from '../../components/MenuCard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../navigation/rootNavigationRef';
import { updateGroupSettings } from '../../services/management';
import { GroupGate } from './GroupGate';
import { GROUP_TYPE_LABELS } from './labels';
import { LocaleFields } from './LocaleFields';

const TITLE = 'Group settings';

function SettingsForm({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const groupId = group.id;
  const form = useSchemaForm({
    schema: groupSettingsSchema,
    defaultValues: group,
    onSubmit: (settings) => updateGroupSettings(groupId, settings).then(goBack),
  });
  return (
    <FormFrame header={<TitleBar title={TITLE} />} form={form} submitLabel="Save settings">
      <Card>
        <TextField label="Group name" autoCapitalize="words" {...form.bindField('name')} />
        <ChoiceField
          label="Type"
          options={toOptions(GROUP_TYPE_LABELS)}
          {...form.bindField('type')}
        />
        <LocaleFields timeZone={form.bindField('timeZone')} currency={form.bindField('currency')} />
        {form.values.timeZone !== group.timeZone && (
          <Banner
            tone="warning"
            icon="time-outline"
            message="Planned events stay at the same moment, so their clock times will change. Check them afterwards."
          />
        )}
        {form.values.currency !== group.currency && (
          <Banner
            tone="warning"
            icon="wallet-outline"
            message={`What you have already billed stays in ${group.currency}.`}
          />
        )}
      </Card>
      <MenuCard
        items={[
          {
            icon: 'globe-outline',
            title: 'Public page',
            subtitle: 'Introduction, region and listing',
            onPress: () => navigation.navigate('GroupPageForm', { groupId }),
          },
          {
            icon: 'exit-outline',
            tone: 'negative',
            title: 'Hand over, leave or dissolve',
            onPress: () => navigation.navigate('Membership', { groupId }),
          },
        ]}
      />
    </FormFrame>
  );
}

export function GroupSettingsScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title={TITLE} requiresManager>
      {(group) => <SettingsForm group={group} />}
    </GroupGate>
  );
}
