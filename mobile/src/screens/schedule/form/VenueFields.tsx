import { isSameVenue } from '@ripieno/core/rules/venues';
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
    const similarVenue = knownVenue ?? venues.find(({ venue }) => isSameVenue(venue, name));
    const hasTypedAddress =
      addressField.value !== '' && !venues.some(({ address }) => address === addressField.value);
    // Clears the previous venue's address, which would give the map link a wrong location.
    if (knownVenue?.address || !hasTypedAddress) addressField.onChange(similarVenue?.address ?? '');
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
