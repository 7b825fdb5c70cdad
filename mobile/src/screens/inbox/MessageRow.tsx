import { formatAge } from '@ripieno/core/rules/age';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { radii, type Tone } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';

interface MessageRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  time: string;
  isUnread: boolean;
  onPress: () => unknown;
}

/** An inbox item or an announcement in a list. */
export function MessageRow({
  icon,
  tone,
  title,
  body,
  time,
  isUnread,
  onPress,
}: MessageRowProps): ReactNode {
  const styles = useStyles();
  const now = useNow();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      title={title}
      subtitle={body.replace(/\s+/g, ' ')}
      subtitleLineLimit={2}
      onPress={onPress}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="caption" color="secondary">
            {formatAge(time, now)}
          </Text>
          {isUnread && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
        </Column>
      }
    />
  );
}

const useStyles = defineStyles(({ tones }) => ({
  unreadDot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: tones.accent.text },
}));
