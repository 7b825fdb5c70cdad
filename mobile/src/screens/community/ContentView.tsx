import { useNavigation } from '@react-navigation/native';
import type { Comment, Post } from '@ripieno/core/contracts/posts';
import { formatAge } from '@ripieno/core/rules/age';
import { clamp } from '@ripieno/core/rules/numbers';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Avatar, getNameTone } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { LinkedText } from '../../components/LinkedText';
import { Picture } from '../../components/Picture';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/useNow';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

// Taller and wider photos are cropped in the feed, and shown whole on their own screen.
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 2.5;

function PostPhoto({ fileRef, aspectRatio }: { fileRef: string; aspectRatio: number }): ReactNode {
  const navigation = useNavigation();
  const style = {
    aspectRatio: clamp(aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO),
    borderRadius: radii.control,
    backgroundColor: useTheme().colors.control,
  };
  return (
    <Touchable aria-label="View photo" onPress={() => navigation.navigate('Photo', { fileRef })}>
      <Picture source={fileRef} contentFit="cover" style={style} />
    </Touchable>
  );
}

/** The author, text and photo of a post or comment. */
export function ContentView({
  content,
  menu,
}: {
  content: Comment & Partial<Post>;
  menu?: ReactNode;
}): ReactNode {
  const now = useNow();
  const {
    authorName,
    authorAvatarRef,
    groupName,
    createdAt,
    body,
    hidden,
    photoRef,
    photoAspectRatio,
  } = content;
  return (
    <>
      <Row gap="md">
        <Avatar name={authorName} photoRef={authorAvatarRef} tone={getNameTone(authorName)} />
        <Column gap="none" fills>
          <Text variant="strong">{authorName}</Text>
          <Text variant="caption" color="secondary">
            {joinDetails(groupName, formatAge(createdAt, now))}
          </Text>
        </Column>
        {menu}
      </Row>
      {hidden && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          message="Reported, and hidden from others until it is reviewed."
        />
      )}
      <LinkedText text={body} />
      {photoRef ? <PostPhoto fileRef={photoRef} aspectRatio={photoAspectRatio ?? 1} /> : null}
    </>
  );
}
