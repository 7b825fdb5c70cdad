import type { Part } from '@ripieno/core/contracts/groups';
import type { Membership } from '@ripieno/core/contracts/members';
import { getPartCategory, groupByPart } from '@ripieno/core/music/parts';
import { toggleValues } from '@ripieno/core/rules/collections';
import { formatCount, matchesNameOrPart } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Avatar } from '../Avatar';
import { Button, type ButtonAction } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { SectionHeading } from '../SectionHeading';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import type { FieldProps } from './FieldNotes';
import { OptionRow } from './OptionRow';
import { NO_PART_LABEL } from './PartField';
import { PickerButton } from './PickerButton';
import { SearchField } from './SearchField';

const MAX_NAMES_IN_SUMMARY = 3;

type PickableMember = Pick<Membership, 'userId' | 'displayName' | 'part' | 'isGuest'>;

interface MemberPickerProps extends FieldProps {
  parts: Part[];
  members: PickableMember[];
  /** The selected user ids. */
  value: string[] | undefined;
  onChange: (userIds: string[]) => void;
}

function describeSelection({ members, value = [] }: MemberPickerProps): string {
  const selected = members.filter(({ userId }) => value.includes(userId));
  if (selected.length <= MAX_NAMES_IN_SUMMARY) {
    return selected.map(({ displayName }) => displayName).join(', ');
  }
  const total = formatCount(members.length, 'member');
  return selected.length === members.length ? `All ${total}` : `${selected.length} of ${total}`;
}

function MemberSheet({
  label,
  parts,
  members,
  value = [],
  onChange,
  onClose,
}: MemberPickerProps & { onClose: () => void }): ReactNode {
  const [query, setQuery] = useState('');
  const selectedIds = new Set(value);
  const matches = members.filter((member) => matchesNameOrPart(member, query));
  const areSelected = (people: PickableMember[]): boolean =>
    people.every(({ userId }) => selectedIds.has(userId));

  function toggleMembers(people: PickableMember[]): void {
    const userIds = people.map(({ userId }) => userId);
    onChange(toggleValues(value, userIds));
  }

  const getBulkAction = (people: PickableMember[], noun: string): ButtonAction => ({
    label: `${areSelected(people) ? 'Clear' : 'Select'} ${noun}`,
    onPress: () => toggleMembers(people),
  });

  return (
    <Sheet
      title={label}
      onClose={onClose}
      toolbar={
        <Column gap="none">
          <SearchField label="Search by name or part" value={query} onChange={setQuery} />
          <Row justify="space-between">
            <Text variant="detail" color="secondary" aria-live="polite">
              {value.length} selected
            </Text>
            <Button
              variant="link"
              isDisabled={matches.length === 0}
              {...getBulkAction(matches, 'all')}
            />
          </Row>
        </Column>
      }
      footer={<Button label="Done" onPress={onClose} />}
    >
      {groupByPart(parts, matches).map(({ part, items }) => (
        <Column key={part} gap="none" role="group" aria-label={part ?? NO_PART_LABEL}>
          <SectionHeading title={part ?? NO_PART_LABEL} action={getBulkAction(items, 'section')} />
          {items.map((member) => (
            <OptionRow
              key={member.userId}
              role="checkbox"
              label={member.displayName}
              detail={member.isGuest ? 'Guest' : undefined}
              leading={
                <Avatar name={member.displayName} size={32} tone={getPartCategory(parts, part)} />
              }
              isSelected={selectedIds.has(member.userId)}
              onPress={() => toggleMembers([member])}
            />
          ))}
        </Column>
      ))}
      {matches.length === 0 && (
        <Text color="secondary" isCentered>
          Nobody matches.
        </Text>
      )}
    </Sheet>
  );
}

/** Any number of a group's members, chosen one by one or by section in a searchable sheet. */
export function MemberPicker(props: MemberPickerProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={props.label}
        error={props.error}
        hint={props.hint}
        valueText={describeSelection(props)}
        icon="people-outline"
        onPress={() => setOpen(true)}
      />
      {isOpen && <MemberSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
