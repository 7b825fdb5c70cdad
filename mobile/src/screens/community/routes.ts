import type { ScreenTable } from '../../navigation/screenTable';
import { NewPostScreen } from './NewPostScreen';
import { PhotoScreen } from './PhotoScreen';
import { PostScreen } from './PostScreen';
import { ReviewScreen } from './ReviewScreen';

export type CommunityRoutes = {
  NewPost: { groupId?: string } | undefined;
  Post: { postId: string };
  Photo: { fileRef: string };
  Reviews: undefined;
};

export const communityScreens: ScreenTable<CommunityRoutes> = {
  NewPost: { path: 'posts/new', title: 'New post', component: NewPostScreen },
  Post: { path: 'posts/:postId', title: 'Post', component: PostScreen },
  Photo: { path: 'photos/:fileRef', title: 'Photo', component: PhotoScreen },
  Reviews: { path: 'reports', title: 'Reported posts', component: ReviewScreen },
};
