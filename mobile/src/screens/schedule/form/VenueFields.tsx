import type { ReactNode } from 'react';
import { SuggestField } from '../../../components/fields/SuggestField';
import { TextField } from '../../../components/fields/TextField';
import { useVenues } from '../../../services/events';
import type { EventForm } from './eventForm';

export function VenueFields({ form, groupId }: { form: EventForm; groupId: string }): ReactNode {
  const venues = useVenues(groupId).data ?? [];
  const venueField = form.bindField('venue');
  const addressField = form.bindField('address');

  function changeVenue(name: string): void {
    venueField.onChange(name);
    const knownVenue = venues.find(({ venue }) => venue === name);
    if (knownVenue) addressField.onChange(knownVenue.address);
  }

  return (
    <>
      <SuggestField
        label="Venue"
        autoCapitalize="words"
        suggestions={venues.map(({ venue }) => venue)}
        {...venueField}
        onChange={changeVenue}
      />
      <TextField label="Address (optional)" autoCapitalize="words" {...addressField} />
    </>
  );
}
