import type { Group } from '@ripieno/core/contracts/groups';
import { moveTimeRange } from '@ripieno/core/rules/timeRange';
import { formatTimeZone } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useRef } from 'react';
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
  // A time that is being typed is briefly empty, which must not lose the event's length.
  const lastStartRef = useRef(startsAt);

  function changeStart(time: string): void {
    const range = moveTimeRange({ startsAt: lastStartRef.current, endsAt, endDayOffset }, time);
    if (time) lastStartRef.current = time;
    form.bindField('startsAt').onChange(time);
    if (!range) return;
    form.bindField('endDayOffset').onChange(range.endDayOffset);
    form.bindField('endsAt').onChange(range.endsAt);
  }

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
          <DateTimeField
            mode="time"
            label="Starts"
            {...form.bindField('startsAt')}
            onChange={changeStart}
          />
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
