import { existsSync } from 'node:fs';
import { endpoints } from '@ripieno/core';
import { createGroup, type TestGroup } from '@ripieno/test/support/factories';
import { createNotice } from '@ripieno/test/support/recruitment';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { getMediaPath } from '../src/media/mediaStore';
import { deleteUnusedFilesJob } from '../src/services/files/unusedFiles';
import { server } from './server';

let group: TestGroup;

function createImage(width: number, height: number, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

function uploadCover(content: Buffer | string) {
  const file = new File([new Uint8Array(Buffer.from(content))], 'Helen at home.jpg', {
    type: 'image/jpeg',
  });
  return group.manager.call(endpoints.saveGroupPicture, {
    params: { ...group.params, kind: 'cover' },
    file,
  });
}

const downloadPicture = (params: { fileRef: string }) =>
  server.anonymous.request(endpoints.getFile, { params });

async function readStoredCopy(content: Buffer): Promise<Buffer> {
  return Buffer.from(await (await downloadPicture(await uploadCover(content))).arrayBuffer());
}

beforeEach(async () => {
  group = await createGroup(server);
});

test('a large picture is scaled down', async () => {
  const stored = await readStoredCopy(await createImage(4000, 2000).jpeg().toBuffer());
  expect(await sharp(stored).metadata()).toMatchObject({
    format: 'webp',
    width: 1920,
    height: 960,
  });
});

test('a sideways photo is turned upright', async () => {
  const stored = await readStoredCopy(
    await createImage(300, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  expect(await sharp(stored).metadata()).toMatchObject({ width: 200, height: 300 });
});

test('location and author are stripped', async () => {
  const original = await createImage(300, 200)
    .withExif({
      IFD0: { Artist: 'Helen Ward' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 0/1' },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Helen Ward</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  const stored = await readStoredCopy(original);
  expect(original.includes('Helen Ward')).toBe(true);
  expect(stored.includes('Helen Ward')).toBe(false);
  expect((await sharp(stored).metadata()).exif).toBeUndefined();
});

test('the uploaded file name is not served', async () => {
  const response = await downloadPicture(
    await uploadCover(await createImage(8, 8).png().toBuffer()),
  );
  expect(response.headers.get('content-disposition')).not.toContain('Helen');
});

test('transparency is kept', async () => {
  const stored = await readStoredCopy(await createImage(64, 64, 'transparent').png().toBuffer());
  expect((await sharp(stored).stats()).isOpaque).toBe(false);
});

test.each([
  ['text', 'Not a picture'],
  ['an empty file', ''],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s is refused', async (_name, content) => {
  await expect(uploadCover(content)).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining('isn’t a picture'),
  });
});

test('a truncated picture replaces nothing', async () => {
  const original = await createImage(800, 800).jpeg().toBuffer();
  const { fileRef } = await uploadCover(original);
  await expect(uploadCover(original.subarray(0, original.length / 2))).rejects.toMatchObject({
    status: 422,
  });
  expect(await group.manager.call(endpoints.getGroupPage, { params: group.params })).toMatchObject({
    coverRef: fileRef,
  });
});

test('a picture over 100 megapixels is refused', async () => {
  const content = await createImage(16, 16).jpeg().toBuffer();
  // The frame header holds the height and the width, five bytes after its marker.
  const sizeOffset = content.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  content.writeUInt16BE(10_001, sizeOffset);
  content.writeUInt16BE(10_000, sizeOffset + 2);
  await expect(uploadCover(content)).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining('100 megapixels'),
  });
});

test('a file over 20 MB is refused', async () => {
  await expect(uploadCover(Buffer.alloc(20 * 1024 * 1024 + 1))).rejects.toMatchObject({
    status: 413,
  });
});

test('a removed picture is deleted from the media directory', async () => {
  const { fileRef } = await uploadCover(await createImage(8, 8).png().toBuffer());
  await group.manager.call(endpoints.deleteGroupPicture, {
    params: { ...group.params, kind: 'cover' },
  });
  expect(existsSync(getMediaPath(server.context, fileRef))).toBe(false);
});

test('the clean-up job keeps a picture that is in use', async () => {
  const picture = await uploadCover(await createImage(8, 8).png().toBuffer());
  server.clock.setTime('2027-02-11T12:00:00Z');
  await deleteUnusedFilesJob.run(server.context, null);
  expect((await downloadPicture(picture)).status).toBe(200);
});

test('a logo is listed with my groups and with the group’s notices', async () => {
  const content = new Uint8Array(await createImage(40, 40).png().toBuffer());
  const { fileRef: logoRef } = await group.manager.call(endpoints.saveGroupPicture, {
    params: { ...group.params, kind: 'logo' },
    file: new File([content], 'logo.png'),
  });
  expect((await group.manager.call(endpoints.listMyGroups, {})).items).toMatchObject([{ logoRef }]);
  expect((await createNotice(server, group)).group).toMatchObject({ logoRef });
});
