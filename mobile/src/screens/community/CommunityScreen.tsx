import { useNavigation } from '@react-navigation/native';
import type { Post } from '@ripieno/core/contracts/posts';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/fields/SelectField';
import { ListFrame } from '../../components/frames/ListFrame';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { TabHeader } from '../../navigation/TabHeader';
import { useMyGroups } from '../../services/groups';
import { useReportedContent } from '../../services/moderation';
import { usePosts } from '../../services/posts';
import { PUBLIC_FEED_ID, selectFeed, useCommunityStore } from '../../stores/community';
import { spacing } from '../../theme/tokens';
import { ContentMenu } from './ContentMenu';
import { ContentView } from './ContentView';

function FeedCard({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();
  const { id: postId, commentCount } = post;
  return (
    <Card>
      <ContentView
        content={post}
        menu={<ContentMenu key={postId} contentId={{ postId }} author={post} />}
      />
      <Button
        variant="link"
        icon="chatbubble-outline"
        label={commentCount > 0 ? formatCount(commentCount, 'comment') : 'Comment'}
        onPress={() => navigation.navigate('Post', { postId })}
        style={styles.commentButton}
      />
    </Card>
  );
}

export function CommunityScreen(): ReactNode {
  const navigation = useNavigation();
  const groups = useMyGroups().data ?? [];
  const { feedId } = useCommunityStore();
  const group = groups.find(({ id }) => id === feedId);
  const posts = useRefetchOnFocus(usePosts(group?.id));
  const reportCount = useRefetchOnFocus(useReportedContent()).data?.length ?? 0;
  const feedChoice = {
    options: [
      { value: PUBLIC_FEED_ID, label: 'Everyone' },
      ...groups.map(({ id, name }) => ({ value: id, label: name })),
    ],
    value: group?.id ?? PUBLIC_FEED_ID,
    onChange: selectFeed,
  };

  return (
    <ListFrame
      header={
        <>
          <TabHeader title="Community" />
          {groups.length === 1 && <SegmentedTabs {...feedChoice} />}
          {/* A long group name would push further tabs out of sight. */}
          {groups.length > 1 && <SelectField label="Feed" {...feedChoice} />}
        </>
      }
      intro={
        <>
          {reportCount > 0 && (
            <Banner
              tone="warning"
              icon="flag-outline"
              message={`${formatCount(reportCount, 'reported item')} to review`}
              action={{ label: 'Review', onPress: () => navigation.navigate('Reviews') }}
            />
          )}
          <Button
            icon="create-outline"
            label="Write a post"
            onPress={() => navigation.navigate('NewPost', { groupId: group?.id })}
          />
        </>
      }
      resource={posts}
      getKey={({ id }) => id}
      renderItem={(post) => <FeedCard post={post} />}
      empty={{
        icon: 'chatbubbles-outline',
        title: 'No posts yet',
        message: group
          ? `Offer a lift or share a photo. Only members of ${group.name} see this feed.`
          : 'Ask a question, or tell other musicians what you are playing.',
      }}
    />
  );
}

const styles = StyleSheet.create({
  commentButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
