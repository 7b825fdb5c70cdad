import type { Post } from '@ripieno/core/contracts/posts';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ResourceGate } from '../../components/frames/DetailFrame';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { SectionHeading } from '../../components/SectionHeading';
import { goBack } from '../../navigation/rootNavigationRef';
import { useComments, usePost } from '../../services/posts';
import { useMarkLinkRead } from '../inbox/useMarkLinkRead';
import { CommentSheet } from './CommentSheet';
import { ContentMenu } from './ContentMenu';
import { ContentView } from './ContentView';

const header = <TitleBar title="Post" />;

function Thread({ post }: { post: Post }): ReactNode {
  const postId = post.id;
  const [isCommenting, setCommenting] = useState(false);
  useMarkLinkRead(`/posts/${postId}`);
  return (
    <>
      <ListFrame
        header={header}
        footer={
          <Button
            icon="chatbubble-outline"
            label="Add a comment"
            onPress={() => setCommenting(true)}
          />
        }
        intro={
          <>
            <Card>
              <ContentView
                content={post}
                menu={
                  <ContentMenu contentId={{ postId }} author={post} onContentRemoved={goBack} />
                }
              />
            </Card>
            <SectionHeading title="Comments" />
          </>
        }
        resource={useComments(postId)}
        getKey={({ id }) => id}
        empty={{
          icon: 'chatbubble-outline',
          title: 'No comments yet',
          message: 'The author is told when someone comments.',
        }}
        renderItem={(comment) => (
          <Card>
            <ContentView
              content={comment}
              menu={
                <ContentMenu
                  key={comment.id}
                  contentId={{ postId, commentId: comment.id }}
                  author={comment}
                />
              }
            />
          </Card>
        )}
      />
      {isCommenting && <CommentSheet postId={postId} onClose={() => setCommenting(false)} />}
    </>
  );
}

export function PostScreen({ postId }: { postId: string }): ReactNode {
  return (
    <ResourceGate header={header} resource={usePost(postId)}>
      {(post) => <Thread post={post} />}
    </ResourceGate>
  );
}
