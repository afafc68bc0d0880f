import { runOn } from './libraries';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { PixelRatio, Share as TextShare } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { capture } from '../../src/services/native/capture';
import { files } from '../../src/services/native/files';
import { photos } from '../../src/services/native/photos';
import { share } from '../../src/services/native/share';

describe('photos', () => {
  test('a picked photo is ready to upload under a real media type', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpg' }] });

    expect(await photos.pick('gallery')).toEqual({
      outcome: 'picked',
      uri: 'file:///a.jpg',
      upload: { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' },
    });
  });

  test('a second tap opens no second picker until the first has answered', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });
    await Promise.all([photos.pick('camera'), photos.pick('camera')]);
    expect(launchCamera).toHaveBeenCalledTimes(1);

    await photos.pick('camera');
    expect(launchCamera).toHaveBeenCalledTimes(2);
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others' }, 'unavailable'],
  ])('the camera’s answer %j is %s', async (answer, outcome) => {
    launchCamera.mockResolvedValue(answer);
    expect(await photos.pick('camera')).toEqual({ outcome });
  });
});

describe('files', () => {
  beforeEach(() => pick.mockResolvedValue([{ uri: 'content://drive/7', name: 'members.csv', size: 120 }]));

  test('a picked file is uploaded from a copy on the phone', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/members.csv' }]);

    expect(await files.pick()).toEqual({
      outcome: 'picked',
      name: 'members.csv',
      size: 120,
      upload: { uri: 'file:///cache/members.csv', name: 'members.csv', type: 'application/octet-stream' },
    });
  });

  test('a name that is no path, as a cloud drive allows, stays out of the copy', async () => {
    pick.mockResolvedValue([{ uri: 'content://drive/1', name: 'Members 1/2/2027.csv' }]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/import' }]);

    expect((await files.pick()).name).toBe('Members 1/2/2027.csv');
    expect(keepLocalCopy.mock.lastCall[0].files[0].fileName).not.toContain('/');
  });

  test('one that is too large to send is not copied', async () => {
    pick.mockResolvedValue([{ uri: 'content://media/3', name: 'lift.mp4', size: 2e9 }]);

    expect(await files.pick()).toEqual({ outcome: 'picked', name: 'lift.mp4', size: 2e9 });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('one of no bytes, which Android will not copy, is empty', async () => {
    pick.mockResolvedValue([{ uri: 'content://drive/2', name: 'members.csv', size: 0 }]);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);
    expect(await files.pick()).toEqual({ outcome: 'empty' });
  });

  test('one that cannot be copied is unavailable', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No network' }]);
    expect(await files.pick()).toEqual({ outcome: 'unavailable' });
  });

  test.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'unavailable'],
  ])('the picker’s failure %s is %s', async (code, outcome) => {
    pick.mockRejectedValue({ code });
    expect(await files.pick()).toEqual({ outcome });
  });
});

test.each([
  ['ios', { width: 360, height: 640 }],
  ['android', { width: 1080, height: 1920 }],
])('a capture on a 3x screen asks %s for 1080 by 1920 pixels', async (platform, size) => {
  runOn(platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await capture('card', { width: 1080, height: 1920 });

  expect(captureRef).toHaveBeenCalledWith('card', { format: 'png', result: 'data-uri', ...size });
});

describe('share', () => {
  test.each([
    ['ios', 'fran.png'],
    ['android', 'fran'],
  ])('an image gets one extension on %s', async (platform, filename) => {
    runOn(platform);
    const url = 'data:image/png;base64,AAAA';

    expect(await share({ image: url, fileName: 'fran.png' })).toBe(true);
    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url, filename, useInternalStorage: true }));
  });

  test('JSON keeps accents and emoji', async () => {
    const data = { name: 'Zoë Łuk 李 💪' };
    await share({ json: JSON.stringify(data), fileName: 'me.json' });

    const [, base64] = Share.open.mock.lastCall[0].urls[0].split(',');
    expect(JSON.parse(Buffer.from(base64, 'base64').toString())).toEqual(data);
  });

  test('a CSV file goes as UTF-8 with its byte-order mark, under its whole name', async () => {
    const csv = '\ufeffName\r\nZoë Łuk 李 💪\r\n';
    await share({ csv, fileName: 'members.csv' });

    expect(Share.open).toHaveBeenLastCalledWith({
      urls: [`data:text/csv;base64,${Buffer.from(csv).toString('base64')}`],
      filenames: ['members.csv'],
      useInternalStorage: true,
      failOnCancel: false,
    });
  });

  test.each([
    ['sharedAction', true],
    ['dismissedAction', false],
  ])('an iPhone shares words through React Native, whose %s is %s', async (action, isShared) => {
    jest.spyOn(TextShare, 'share').mockResolvedValue({ action });

    expect(await share({ message: 'Join us' })).toBe(isShared);
    expect(TextShare.share).toHaveBeenCalledWith({ message: 'Join us' });
    expect(Share.open).not.toHaveBeenCalled();
  });

  test('cancelling is no error on Android', async () => {
    runOn('android');
    Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });

    expect(await share({ message: 'Join us' })).toBe(false);
    expect(Share.open).toHaveBeenCalledWith({ message: 'Join us', failOnCancel: false });
  });
});
