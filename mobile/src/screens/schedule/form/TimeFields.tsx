import type { Group } from '@ripieno/core/contracts/groups';
import { formatTimeZone } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { Column, Row } from '../../../components/Stack';
import { useNow } from '../../../hooks/useNow';
import type { EventForm } from './eventForm';

/** Wide enough for a browser's 12-hour input. */
const MIN_TIME_FIELD_WIDTH = 140;

export function TimeFields({ form, group }: { form: EventForm; group: Group }): ReactNode {
  const { startsAt, endsAt, endDayOffset } = form.values;
  const isAbroad = group.utcOffsetMinutes !== -useNow().getTimezoneOffset();
  const { fontScale } = useWindowDimensions();
  const timeStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TIME_FIELD_WIDTH * fontScale };
  return (
    <>
      <DateTimeField
        mode="date"
        label="Date"
        hint={isAbroad ? `Times are ${formatTimeZone(group.timeZone)} time.` : undefined}
        {...form.bindField('date')}
      />
      <Row gap="md" align="flex-start" wraps>
        <Column style={timeStyle}>
          <DateTimeField mode="time" label="Starts" {...form.bindField('startsAt')} />
        </Column>
        <Column style={timeStyle}>
          <DateTimeField mode="time" label="Ends" {...form.bindField('endsAt')} />
        </Column>
      </Row>
      {(endDayOffset > 0 || (endsAt !== '' && endsAt <= startsAt)) && (
        <SwitchField
          label={endDayOffset > 1 ? `Ends ${endDayOffset} days later` : 'Ends the next day'}
          value={endDayOffset > 0}
          onChange={(isOn) => {
            form.bindField('endDayOffset').onChange(isOn ? 1 : 0);
            // Revalidates the end, which clears a refusal that this switch has just resolved.
            form.bindField('endsAt').onChange(endsAt);
          }}
        />
      )}
      <DateTimeField
        mode="time"
        label="Call time (optional)"
        isOptional
        {...form.bindField('callAt')}
      />
    </>
  );
}
