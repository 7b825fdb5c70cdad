import type { Part } from '@ripieno/core/contracts/groups';
import { groupByPart } from '@ripieno/core/music/parts';
import { matchesNameOrPart } from '@ripieno/core/rules/text';
import { type ReactNode, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { NO_PART_LABEL } from '../../components/fields/PartField';
import { SectionHeading } from '../../components/SectionHeading';
import { Column } from '../../components/Stack';
import { Placeholder, type PlaceholderProps } from '../../components/states/Placeholder';
import { useBottomClearance, useGutter } from '../../hooks/useLayout';
import type { MarkChange, RollCallState } from '../../services/rollCall';
import { spacing } from '../../theme/tokens';
import { RollCallRow } from './RollCallRow';

const NOBODY_CALLED: PlaceholderProps = {
  icon: 'people-outline',
  title: 'Nobody is called',
  message: 'Edit the event to choose who is needed.',
};

const NO_MATCHES: PlaceholderProps = {
  icon: 'search',
  title: 'Nobody matches',
  message: 'Try another name or a part.',
};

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

export function RollCallList({
  rollCall: { members, marks },
  parts,
  query,
  isEditable,
  intro,
  onChange,
}: RollCallListProps): ReactNode {
  const contentStyle = { paddingHorizontal: useGutter(), paddingBottom: useBottomClearance() };
  const sections = useMemo(() => {
    const matches = members.filter((member) => matchesNameOrPart(member, query));
    return groupByPart(parts, matches).map(({ part, items }) => ({
      key: `part:${part ?? ''}`,
      title: part ?? NO_PART_LABEL,
      data: items,
    }));
  }, [members, parts, query]);

  return (
    <SectionList
      // A new search starts at the top, where its first matches are.
      key={query}
      sections={sections}
      keyExtractor={({ userId }) => userId}
      renderSectionHeader={({ section: { title, data } }) => (
        <View style={styles.heading}>
          <SectionHeading
            title={title}
            note={`${data.filter(({ userId }) => marks.get(userId)).length} of ${data.length}`}
          />
        </View>
      )}
      renderItem={({ item: member, index, section }) => (
        <RollCallRow
          member={member}
          mark={marks.get(member.userId) ?? null}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isEditable={isEditable}
          onChange={onChange}
        />
      )}
      ListHeaderComponent={<Column style={styles.intro}>{intro}</Column>}
      ListEmptyComponent={<Placeholder {...(members.length === 0 ? NOBODY_CALLED : NO_MATCHES)} />}
      contentContainerStyle={contentStyle}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={20}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: spacing.xs },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
