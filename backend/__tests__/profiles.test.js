import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_PHOTO_MB } from '@kettlehour/rules/inputs/profile';
import sharp from 'sharp';
import { anyPhotoForm, photoForm, plainImage } from '../../test/support/photos.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const download = ({ photoUrl }) => server.stranger.get(photoUrl.replace('/api', ''));

test('the name and the weight unit change on their own, and nothing else does', async () => {
  const person = await server.signUp();
  await person.patch('/me', { name: '  Zoë   Åberg ', email: 'other@example.com' });
  await person.patch('/me', { weightUnit: 'lb' });
  const { name, email, weightUnit } = await person.patch('/me', {});
  assert.deepEqual([name, email, weightUnit], ['Zoë Åberg', person.email, 'lb']);
  await assert.rejects(person.patch('/me', { name: ' ' }), { fields: { name: 'Enter your name' } });
});

test('a photo is turned upright, made small and stripped of its metadata', async () => {
  const person = await server.signUp();
  // Stored on its side: the white half is on the left, and belongs on top.
  const taken = await plainImage(500, 1000, 'white')
    .extend({ right: 500, background: 'black' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Home address' }, IFD3: { GPSLatitude: '53/1 21/1 0/1' } })
    .jpeg()
    .toBuffer();
  assert.ok(taken.includes('Home address'));

  const served = await download(await person.put('/me/photo', photoForm(taken)));
  const { format, width, height, exif, xmp } = await sharp(served).metadata();
  assert.deepEqual([format, width, height, exif, xmp], ['jpeg', 384, 384, undefined, undefined]);
  const shades = await sharp(served).greyscale().raw().toBuffer();
  assert.deepEqual([shades[width - 1] > 200, shades.at(-width) > 200], [true, false]);
});

test('a replaced or removed photo is gone from its address', async () => {
  const person = await server.signUp();
  const first = await person.put('/me/photo', await anyPhotoForm());
  const second = await person.put('/me/photo', photoForm(await plainImage().png().toBuffer()));
  await assert.rejects(download(first), { status: 404 });
  assert.ok((await download(second)).length > 0);
  assert.equal((await person.delete('/me/photo')).photoUrl, null);
  await assert.rejects(download(second), { status: 404 });
});

test('a file that is too large or no photo gets a clear refusal, and the old photo stays', async () => {
  const person = await server.signUp();
  const { photoUrl } = await person.put('/me/photo', await anyPhotoForm());
  const refuses = (bytes, status, message) =>
    assert.rejects(person.put('/me/photo', photoForm(bytes)), { status, message });

  await refuses('', 400, /not a photo/);
  await refuses('%PDF-1.7', 400, /not a photo/);
  await refuses('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400, /not a photo/);
  await refuses((await plainImage().jpeg().toBuffer()).subarray(0, 600), 400, /not a photo/);
  await refuses(await plainImage(8100, 8000).jpeg().toBuffer(), 400, /64 megapixels/);
  await refuses(await plainImage(20_001, 10).png().toBuffer(), 400, /smaller copy/);
  await refuses(Buffer.alloc(MAX_PHOTO_MB * 2 ** 20 + 1), 413, /under 12 MB/);
  const cutShort = { 'Content-Type': 'multipart/form-data; boundary=x' };
  await assert.rejects(person.put('/me/photo', '--x\r\nContent-Disp', cutShort), { status: 400 });
  assert.equal((await person.get('/me')).user.photoUrl, photoUrl);
});

test('the largest photos are all saved when they come at once', async () => {
  const person = await server.signUp();
  const largest = () => plainImage(8000, 8000);
  const files = await Promise.all(
    [largest().jpeg(), largest().png(), largest().webp({ effort: 0 })].map((image) => image.toBuffer()),
  );
  const saved = await Promise.all(files.map((bytes) => person.put('/me/photo', photoForm(bytes))));
  assert.equal(new Set(saved.map(({ photoUrl }) => photoUrl)).size, 3);
  assert.equal((await sharp(await download((await person.get('/me')).user)).metadata()).width, 384);
  await assert.rejects(person.put('/me/photo', photoForm(files[0].subarray(0, 9000))), { message: /not a photo/ });
});

test('a photo that would unpack to half a gigabyte is refused', async () => {
  const forPrint = await plainImage(8000, 8000).toColourspace('cmyk').jpeg({ progressive: true }).toBuffer();
  await assert.rejects((await server.signUp()).put('/me/photo', photoForm(forPrint)), { message: /smaller copy/ });
});

test("box info lists the staff with that box's specialty and bio, and no join code for members", async () => {
  const { box, coach, member } = await server.createGym({ phone: '+353 20 910 0142' });
  const ownBox = await server.createBox(coach);
  await coach.put(`/boxes/${box.id}/coach-profile`, { specialty: ' Rowing ', bio: 'Ten years on the water.' });
  await coach.put(`/boxes/${ownBox.id}/coach-profile`, { specialty: 'Yoga' });
  await assert.rejects(coach.put(`/boxes/${box.id}/coach-profile`, { bio: 'x'.repeat(301) }), { status: 400 });

  const { phone, joinCode, instructors } = await member.get(`/boxes/${box.id}/info`);
  assert.deepEqual([phone, joinCode], ['+353 20 910 0142', undefined]);
  assert.deepEqual(
    instructors.map(({ name, specialty, bio }) => [name, specialty, bio]),
    [
      ['Ada Lindqvist', '', ''],
      ['Cole Rivera', 'Rowing', 'Ten years on the water.'],
    ],
  );
});
