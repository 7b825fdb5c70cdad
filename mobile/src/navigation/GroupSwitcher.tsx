import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { OptionRow } from '../components/fields/OptionRow';
import { Icon } from '../components/Icon';
import { Sheet } from '../components/overlays/Sheet';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { GroupLogo } from '../screens/browse/GroupLogo';
import { describeMembership } from '../screens/groups/labels';
import { useActiveGroup, useMyGroups } from '../services/groups';
import { setActiveGroupId } from '../stores/preferences';
import { MAX_TITLE_FONT_SCALE, MIN_TARGET_SIZE, spacing } from '../theme/tokens';

export function GroupSwitcher(): ReactNode {
  const navigation = useNavigation();
  const groups = useMyGroups().data ?? [];
  const activeGroup = useActiveGroup().data;
  const [isOpen, setOpen] = useState(false);
  if (!activeGroup)
    return (
      <Text variant="label" color="accent">
        Ripieno
      </Text>
    );

  function selectGroup(groupId: string): void {
    setOpen(false);
    setActiveGroupId(groupId);
  }

  function openScreen(name: 'JoinGroup' | 'CreateGroup'): void {
    setOpen(false);
    navigation.navigate(name);
  }

  return (
    <>
      <Touchable
        aria-label={`${activeGroup.name}, switch group`}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text
          variant="label"
          color="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {activeGroup.name}
        </Text>
        <Icon name="chevron-down" size={14} color="accent" />
      </Touchable>
      {isOpen && (
        <Sheet title="Your groups" onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label="Your groups">
            {groups.map((group) => (
              <OptionRow
                key={group.id}
                role="radio"
                label={group.name}
                detail={describeMembership(group)}
                leading={<GroupLogo name={group.name} source={group.logoRef} size={40} />}
                isSelected={group.id === activeGroup.id}
                onPress={() => selectGroup(group.id)}
              />
            ))}
          </View>
          <Button
            variant="secondary"
            icon="key-outline"
            label="Enter code"
            onPress={() => openScreen('JoinGroup')}
          />
          <Button
            variant="secondary"
            icon="add"
            label="Create group"
            onPress={() => openScreen('CreateGroup')}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the title, so that the line itself stays small.
  button: {
    zIndex: 1,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
