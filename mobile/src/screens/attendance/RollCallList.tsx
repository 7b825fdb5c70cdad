import type { Mark, RollCallMember } from '@ripieno/core/contracts/attendance';
import type { Part } from '@ripieno/core/contracts/groups';
import { groupByPart, type PartSection } from '@ripieno/core/music/parts';
import { matchesQuery } from '@ripieno/core/rules/text';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../components/SectionHeading';
import { Column } from '../../components/Stack';
import { Placeholder } from '../../components/states/Placeholder';
import { useBottomClearance, useGutter } from '../../hooks/useLayout';
import type { MarkChange, RollCallState } from '../../services/rollCall';
import { spacing } from '../../theme/tokens';
import { RollCallRow } from './RollCallRow';

type ListItem =
  | { kind: 'heading'; id: string; title: string; note: string }
  | {
      kind: 'member';
      id: string;
      member: RollCallMember;
      mark: Mark | null;
      isFirst: boolean;
      isLast: boolean;
    };

function listSectionItems(
  { part, items: members }: PartSection<RollCallMember>,
  marks: RollCallState['marks'],
): ListItem[] {
  const rows = members.map((member, index) => ({
    kind: 'member' as const,
    id: member.userId,
    member,
    mark: marks.get(member.userId) ?? null,
    isFirst: index === 0,
    isLast: index === members.length - 1,
  }));
  const note = `${rows.filter((row) => row.mark).length} of ${rows.length}`;
  return [{ kind: 'heading', id: `part:${part ?? ''}`, title: part ?? 'No part', note }, ...rows];
}

interface RollCallListProps {
  rollCall: RollCallState;
  parts: Part[];
  query: string;
  isEditable: boolean;
  /** Scrolls with the list, above its sections. */
  intro: ReactNode;
  /** Must keep its identity between renders, or every visible row renders on each tap. */
  onChange: (change: MarkChange) => void;
}

/** Sections are flattened into rows, so that a large section is virtualized too. */
export function RollCallList({
  rollCall: { members, marks },
  parts,
  query,
  isEditable,
  intro,
  onChange,
}: RollCallListProps): ReactNode {
  const gutterStyle = { paddingHorizontal: useGutter() };
  const paddingBottom = useBottomClearance();
  const sections = useMemo(() => {
    const matches = members.filter(({ displayName, part }) =>
      matchesQuery(`${displayName} ${part ?? ''}`, query),
    );
    return groupByPart(parts, matches);
  }, [members, parts, query]);

  return (
    <FlashList
      data={sections.flatMap((section) => listSectionItems(section, marks))}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === 'heading' ? (
          <View style={[gutterStyle, styles.heading]}>
            <SectionHeading title={item.title} note={item.note} />
          </View>
        ) : (
          <View style={gutterStyle}>
            <RollCallRow {...item} isEditable={isEditable} onChange={onChange} />
          </View>
        )
      }
      ListHeaderComponent={<Column style={[gutterStyle, styles.intro]}>{intro}</Column>}
      ListEmptyComponent={
        <View style={gutterStyle}>
          {members.length === 0 ? (
            <Placeholder
              icon="people-outline"
              title="Nobody is called"
              message="Edit the event to choose who is needed."
            />
          ) : (
            <Placeholder
              icon="search"
              title="Nobody matches"
              message="Try another name or a part."
            />
          )}
        </View>
      }
      contentContainerStyle={{ paddingBottom }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a search would keep its scroll offset and hide the first matches.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: spacing.xs },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
