import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import sharp from 'sharp';

import { signUp, STORY } from '../support/stories/visitors';
import { plainImage, serve } from './serve';

describe('photos', () => {
  const { server, stranger } = serve();
  let author, image;
  beforeEach(async () => {
    author = await signUp(server);
    image = await plainImage().toBuffer();
  });
  const upload = async (...images) => (await author.upload(...images)).body.urls;
  const served = async (url) => sharp((await stranger('GET', url)).body).metadata();

  it('stands a photo upright, resizes it and leaves its location behind', async () => {
    const located = await plainImage(4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .toBuffer();
    assert.ok((await sharp(located).metadata()).exif);
    const [url] = (await author.post({ photoUrls: await upload(located) })).photoUrls;

    for (const [address, size] of [
      [url, [1200, 1600]],
      [`${url}/thumbnail`, [480, 640]],
    ]) {
      const { format, width, height, exif, xmp } = await served(address);
      assert.deepEqual([format, [width, height], exif, xmp], ['jpeg', size, undefined, undefined]);
    }
  });

  it('takes JPEG, PNG and WebP whatever they are called, and keeps their order', async () => {
    const images = [plainImage(10), plainImage(20).png(), plainImage(30).webp()];
    const urls = await upload(...(await Promise.all(images.map((each) => each.toBuffer()))));
    const { photoUrls } = await author.post({ photoUrls: urls.toReversed() });
    const photos = await Promise.all(photoUrls.map(served));
    assert.deepEqual(
      photos.map(({ width }) => width),
      [30, 20, 10],
    );
  });

  it('refuses what is no photo or is past a limit, and stores none of that request', async () => {
    const count = () => server.sql('select count(*) from photos');
    const earlier = await count();
    for (const [images, reason] of [
      [[image, Buffer.from('not a picture')], /JPEG, PNG or WebP/],
      [
        [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
        /JPEG, PNG or WebP/,
      ],
      [[Buffer.alloc(0)], /JPEG, PNG or WebP/],
      [[await plainImage(8100, 8000).toBuffer()], /64 megapixels/],
      [[Buffer.concat([image, Buffer.alloc(15 * 1024 * 1024)])], /15 MB/],
      [[image, image, image, image], /1 to 3 photos/],
      [[], /1 to 3 photos/],
    ] as const) {
      const { status, body } = await author.upload(...images);
      assert.equal(status, 422);
      assert.match(body.message, reason);
    }
    assert.deepEqual(await count(), earlier);
  });

  it("lets a story use only its author's own free uploads", async () => {
    const other = await signUp(server);
    const theirs = (await other.upload(image)).body.urls;
    const taken = (await author.post({ photoUrls: await upload(image) })).photoUrls;
    const elsewhere = (await upload(image)).map((url) =>
      url.replace(server.url, 'https://elsewhere.invalid'),
    );
    for (const photoUrls of [theirs, taken, elsewhere]) {
      assert.equal(
        (await author.call('POST', '/stories/borrowed', { ...STORY, photoUrls })).status,
        422,
      );
    }
    assert.equal((await stranger('GET', '/stories/borrowed')).status, 404);
  });

  it('serves a photo to the public only while a story shows it', async () => {
    const urls = await upload(image, image);
    const statuses = () =>
      Promise.all(urls.map(async (url) => (await stranger('GET', url)).status));
    assert.deepEqual(await statuses(), [404, 404]);
    const { id } = await author.post({ photoUrls: urls });
    assert.deepEqual(await statuses(), [200, 200]);
    assert.match((await stranger('GET', urls[0])).headers.get('cache-control'), /^private/);
    await author.call('PUT', `/stories/${id}`, { ...STORY, photoUrls: [urls[1]] });
    assert.deepEqual(await statuses(), [404, 200]);
    await author.call('DELETE', `/stories/${id}`);
    assert.deepEqual(await statuses(), [404, 404]);
  });

  it('clears uploads that no story took within a day', async () => {
    const [used, abandoned] = await upload(image, image);
    await author.post({ photoUrls: [used] });
    await server.sql(`update photos set created_at = now() - interval '25 hours'`);
    const [recent] = await upload(image);
    await server.restart();
    const answers = await Promise.all(
      [used, abandoned, recent].map((url) => author.call('GET', url)),
    );
    assert.deepEqual(
      answers.map(({ status }) => status),
      [200, 404, 200],
    );
  });
});
