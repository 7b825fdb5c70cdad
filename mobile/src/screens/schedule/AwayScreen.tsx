import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import { type Absence, absenceInputSchema } from '@ripieno/core/contracts/replies';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { formatDate, getWallDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { TextField } from '../../components/fields/TextField';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { confirmAction } from '../../components/overlays/confirm';
import { FormSheet } from '../../components/overlays/FormSheet';
import { RoundButton } from '../../components/RoundButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createAbsence, deleteAbsence, useAbsences } from '../../services/absences';
import { useEvents } from '../../services/events';
import { useMyGroups } from '../../services/groups';
import { summarizeList } from '../concerts/labels';

function describeDates({ startsOn, endsOn }: Absence): string {
  const lastDay = formatDate(endsOn, 'EEE d MMM yyyy');
  return startsOn === endsOn ? lastDay : `${formatDate(startsOn)} to ${lastDay}`;
}

async function confirmRemoval(absence: Absence): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Remove these dates?',
    message: `The “no” that was given for you, ${describeDates(absence)}, is withdrawn, and you can answer again.`,
    confirmLabel: 'Remove',
  });
  if (isConfirmed) await deleteAbsence(absence.id);
}

function useCoveredEvents({ startsOn = '', endsOn = '', groupId }: Partial<Absence>): GroupEvent[] {
  const events = useEvents(groupId ?? null, 'upcoming').data ?? [];
  return events.filter(({ isCalled, isCancelled, startsAt }) => {
    const date = getWallDate(startsAt);
    return isCalled && !isCancelled && startsOn !== '' && date >= startsOn && date <= endsOn;
  });
}

function AbsenceSheet({ groups, onClose }: { groups: Group[]; onClose: () => void }): ReactNode {
  const form = useSchemaForm({
    schema: absenceInputSchema,
    defaultValues: { startsOn: '', endsOn: '', reason: '', groupId: null },
    onSubmit: (input) => createAbsence(input).then(onClose),
  });
  const events = useCoveredEvents(form.values);
  const yesDates = events
    .filter(({ myAnswer }) => myAnswer === 'yes')
    .map(({ startsAt }) => formatDate(startsAt));
  const groupOptions = [
    { value: null, label: 'All my groups' },
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <FormSheet title="When are you away?" onClose={onClose} form={form} submitLabel="Save dates">
      <DateTimeField mode="date" label="First day" {...form.bindField('startsOn')} />
      <DateTimeField
        mode="date"
        label="Last day"
        minDate={form.values.startsOn}
        {...form.bindField('endsOn')}
      />
      <TextField
        label="Reason (optional)"
        hint="Only managers see this."
        {...form.bindField('reason')}
      />
      {groups.length > 1 && (
        <ChoiceField label="Away from" options={groupOptions} {...form.bindField('groupId')} />
      )}
      {events.length > 0 && (
        <Banner
          icon="information-circle-outline"
          message={`This answers no to ${formatCount(events.length, 'event')}, and to any added later.`}
        />
      )}
      {yesDates.length > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={`This replaces your yes for ${summarizeList(yesDates)}.`}
        />
      )}
    </FormSheet>
  );
}

function AbsenceCard({ absence, groups }: { absence: Absence; groups: Group[] }): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="airplane-outline" />}
        title={describeDates(absence)}
        subtitle={joinDetails(
          absence.reason,
          groups.find(({ id }) => id === absence.groupId)?.name,
          formatCount(useCoveredEvents(absence).length, 'event'),
        )}
        accessory={
          <RoundButton
            icon="trash-outline"
            label={`Remove ${describeDates(absence)}`}
            surface="card"
            onPress={() => confirmRemoval(absence)}
          />
        }
      />
    </ListCard>
  );
}

export function AwayScreen(): ReactNode {
  const groups = useMyGroups().data ?? [];
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <ListFrame
        header={<TitleBar title="I’m away" subtitle="Answer no to a range of dates" />}
        footer={<Button icon="add" label="Add dates" onPress={() => setAdding(true)} />}
        resource={useAbsences()}
        getKey={(absence) => absence.id}
        renderItem={(absence) => <AbsenceCard absence={absence} groups={groups} />}
        empty={{
          icon: 'airplane-outline',
          title: 'No time away planned',
          message:
            'Add a holiday or a trip once. Every rehearsal and concert on those days gets a no, even those added later.',
        }}
      />
      {isAdding && <AbsenceSheet groups={groups} onClose={() => setAdding(false)} />}
    </>
  );
}
