import { useNavigation } from '@react-navigation/native';
import { eventUpdateSchema, type GroupEvent } from '@ripieno/core/contracts/events';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { TextField } from '../../../components/fields/TextField';
import { MenuButton } from '../../../components/MenuButton';
import type { MenuItem } from '../../../components/MenuCard';
import { FormSheet } from '../../../components/overlays/FormSheet';
import { Text } from '../../../components/Text';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { goBack } from '../../../navigation/rootNavigationRef';
import { deleteEvent, updateEvent } from '../../../services/events';
import { ScopeField, useFollowingCount } from '../ScopeField';

const STATUS_CHANGES = {
  cancel: {
    verb: 'Cancel',
    icon: 'close-circle-outline',
    tone: 'negative',
    message: 'Everyone called is told. The event stays in the schedule, struck through.',
  },
  reinstate: {
    verb: 'Reinstate',
    icon: 'refresh-outline',
    tone: 'positive',
    message: 'Everyone called is told that it’s back on. Their earlier answers count again.',
  },
  remove: {
    verb: 'Remove',
    icon: 'trash-outline',
    tone: 'negative',
    message:
      'It leaves the schedule and everyone’s calendar, with its answers. This can’t be undone.',
  },
} as const;
type StatusChange = keyof typeof STATUS_CHANGES;

const statusFormSchema = eventUpdateSchema.pick({ scope: true, cancelReason: true }).required();

function listStatusChanges({ isCancelled, type }: GroupEvent): StatusChange[] {
  if (!isCancelled) return ['cancel'];
  return type === 'rehearsal' ? ['reinstate', 'remove'] : ['reinstate'];
}

interface StatusSheetProps {
  event: GroupEvent;
  change: StatusChange;
  onClose: () => void;
}

function StatusSheet({ event, change, onClose }: StatusSheetProps): ReactNode {
  const { verb, message } = STATUS_CHANGES[change];
  const followingCount = useFollowingCount(event);
  const form = useSchemaForm({
    schema: statusFormSchema,
    defaultValues: { scope: 'event', cancelReason: '' },
    onSubmit: (input) =>
      change === 'remove'
        ? deleteEvent(event.id, input.scope).then(goBack)
        : updateEvent(event.id, { ...input, isCancelled: change === 'cancel' }).then(onClose),
  });
  const noun = form.values.scope === 'following' ? `${followingCount + 1} events` : 'event';
  return (
    <FormSheet
      title={`${verb} ${event.title} on ${formatDate(event.startsAt)}?`}
      onClose={onClose}
      form={form}
      submitLabel={`${verb} ${noun}`}
    >
      <Text color="secondary">{message}</Text>
      {change === 'cancel' && event.type === 'performance' && (
        <Text color="secondary">
          Its guest notices close. Its rehearsals stay until you cancel them too.
        </Text>
      )}
      <ScopeField followingCount={followingCount} {...form.bindField('scope')} />
      {change === 'cancel' && (
        <TextField label="Reason (optional)" {...form.bindField('cancelReason')} />
      )}
    </FormSheet>
  );
}

/** A title bar button for a manager's actions on an event, other than editing it. */
export function EventMenu({ event }: { event: GroupEvent }): ReactNode {
  const navigation = useNavigation();
  const { performanceId } = event;
  const [openChange, setOpenChange] = useState<StatusChange | null>(null);
  const statusItems = listStatusChanges(event).map((change): MenuItem => {
    const { verb, icon, tone } = STATUS_CHANGES[change];
    return { icon, tone, title: `${verb} event`, onPress: () => setOpenChange(change) };
  });
  return (
    <>
      <MenuButton
        label="Manage this event"
        items={[
          performanceId !== null && {
            icon: 'musical-notes-outline',
            tone: 'warning',
            title: 'Prepare the concert',
            onPress: () => navigation.navigate('ConcertPrep', { performanceId }),
          },
          {
            icon: 'copy-outline',
            title: 'Copy to another date',
            onPress: () => navigation.navigate('CopyEvent', { eventId: event.id }),
          },
          ...statusItems,
        ]}
      />
      {openChange && (
        <StatusSheet event={event} change={openChange} onClose={() => setOpenChange(null)} />
      )}
    </>
  );
}
