import { type GroupEvent, type RsvpAnswer, rsvpReasonSchema } from '@ripieno/core/contracts/events';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { SuggestField } from '../../components/fields/SuggestField';
import { IconText } from '../../components/IconText';
import { FormSheet } from '../../components/overlays/FormSheet';
import { Touchable } from '../../components/Touchable';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { saveRsvp } from '../../services/events';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import type { ContentColor } from '../../theme/useTheme';

const COMMON_REASONS = ['Working', 'Unwell', 'Family', 'Another concert'];
const reasonFormSchema = z.object({ reason: rsvpReasonSchema });

interface ReasonProps {
  event: GroupEvent;
  answer: RsvpAnswer;
}

function ReasonSheet({ event, answer, onClose }: ReasonProps & { onClose: () => void }): ReactNode {
  const form = useSchemaForm({
    schema: reasonFormSchema,
    defaultValues: { reason: event.myReason },
    onSubmit({ reason }) {
      saveRsvp(event, answer, reason);
      onClose();
    },
  });
  return (
    <FormSheet
      title={answer === 'no' ? 'Why can’t you come?' : 'What does it depend on?'}
      onClose={onClose}
      form={form}
      submitLabel="Save reason"
    >
      <SuggestField
        label="Reason"
        hint="Only managers see this."
        suggestions={COMMON_REASONS}
        onSubmitEditing={() => void form.submit()}
        {...form.bindField('reason')}
      />
    </FormSheet>
  );
}

/** The optional reason for a "no" or "maybe". Asking afterwards keeps an answer to one tap. */
export function RsvpReason({ color, ...props }: ReasonProps & { color: ContentColor }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { myReason } = props.event;
  return (
    <>
      <Touchable
        aria-label={myReason ? `Change your reason: ${myReason}` : undefined}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <IconText icon="create-outline" color={color} text={myReason || 'Add a reason'} />
      </Touchable>
      {isOpen && <ReasonSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the card's gaps instead of adding to them.
  target: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
});
