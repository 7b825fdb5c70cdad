import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import type { Post, PostInput } from '@ripieno/core/contracts/posts';
import sharp from 'sharp';
import type { TestUser } from './factories';

export async function createPhoto(): Promise<File> {
  const image = sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } });
  return new File([new Uint8Array(await image.jpeg().toBuffer())], 'photo.jpg', {
    type: 'image/jpeg',
  });
}

export function createPost(
  author: TestUser,
  { file, ...input }: Partial<PostInput> & { file?: File } = {},
): Promise<Post> {
  const body = { body: 'Hello, everyone.', clientId: randomUUID(), ...input };
  return author.call(file ? endpoints.createPhotoPost : endpoints.createPost, { body, file });
}

export async function createComment(
  author: TestUser,
  postId: string,
  body = 'Well said.',
): Promise<void> {
  await author.call(endpoints.createComment, {
    params: { postId },
    body: { body, clientId: randomUUID() },
  });
}
