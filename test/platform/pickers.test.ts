import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { createPickers } from '../../src/platform/pickers';
import { valueOf } from '../support/running-device';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const imagePicker = jest.mocked(ImagePicker);
const pickers = createPickers();

function permission(granted: boolean) {
  const status = (granted ? 'granted' : 'denied') as ImagePicker.PermissionStatus;
  return { granted, status, canAskAgain: granted, expires: 'never' as const };
}

function cachedFile(name: string, bytes: number[]) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(bytes));
  return file.uri;
}

function photos(...fileNames: (string | null)[]) {
  const assets = fileNames.map((fileName, index) => ({
    uri: cachedFile(`${index}.heic`, [index, 7]),
    fileName,
    width: 1,
    height: 1,
  }));
  return { canceled: false as const, assets };
}

beforeEach(() => {
  jest.clearAllMocks();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue(permission(true));
  imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(permission(true));
});

test('the library gives several photos, in the order picked', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(photos('IMG_1.heic', 'IMG_2.heic'));
  const files = valueOf(await pickers.pickPhotos());
  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
  });
  expect(files).toMatchObject([{ name: 'IMG_1.heic', sizeBytes: 2 }, { name: 'IMG_2.heic' }]);
  expect([...(await files[1]!.read())]).toEqual([1, 7]);
});

test('the camera gives one photo, which on iOS has no name', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue(photos(null));
  expect(valueOf(await pickers.takePhoto())).toMatchObject([{ name: '', sizeBytes: 2 }]);
});

test('backing out gives no files and no error', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(valueOf(await pickers.takePhoto())).toEqual([]);
  expect(valueOf(await pickers.pickFiles('pdf'))).toEqual([]);
});

test('a refused permission opens no picker, and a PDF can still be picked', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue(permission(false));
  imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(permission(false));
  const asset = { uri: cachedFile('copy.pdf', [1]), name: 'Deed.pdf', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickers.takePhoto()).toMatchObject({ code: 'denied', message: expect.stringContaining('camera') });
  expect(await pickers.pickPhotos()).toMatchObject({ code: 'denied', message: expect.stringContaining('photos') });
  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(imagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(valueOf(await pickers.pickFiles('pdf'))).toMatchObject([{ name: 'Deed.pdf' }]);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: ['application/pdf'], multiple: true });
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'unavailable'],
])('a camera that throws %s is %s', async (code, expected) => {
  imagePicker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
  expect(await pickers.takePhoto()).toMatchObject({ code: expected });
});

test('a file that its cloud drive cannot deliver is a failure', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Inputstream was null.'));
  expect(await pickers.pickFiles('spreadsheet')).toMatchObject({ code: 'unavailable' });
});

test('a photo taken while the system closed the app is recovered', async () => {
  imagePicker.getPendingResultAsync
    .mockResolvedValueOnce(photos('left.jpg'))
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ code: 'ERR_FAILED', message: 'Failed' });
  expect(valueOf(await pickers.recoverPhotos())).toMatchObject([{ name: 'left.jpg' }]);
  expect(valueOf(await pickers.recoverPhotos())).toEqual([]);
  expect(await pickers.recoverPhotos()).toMatchObject({ code: 'unavailable' });
});

test('an archive is read a range at a time, never whole', async () => {
  const asset = { uri: cachedFile('copy.zip', [0, 1, 2, 3, 4, 5]), name: 'Everything.zip', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const wholeReads = [jest.spyOn(File.prototype, 'bytes'), jest.spyOn(File.prototype, 'bytesSync')];
  const [file] = valueOf(await pickers.pickFiles('archive'));

  expect([...(await file!.read(2, 4))]).toEqual([2, 3]);
  expect([...(await file!.read(4, 100))]).toEqual([4, 5]);
  expect([...(await file!.read(6, 8))]).toEqual([]);
  for (const read of wholeReads) expect(read).not.toHaveBeenCalled();
});

test('"Open settings" opens the app’s page in the system settings', async () => {
  await pickers.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('at launch', () => {
  function createCachedCopy(directoryName: string) {
    const file = new File(Paths.cache, directoryName, 'copy');
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  afterEach(() => jest.useRealTimers());

  test('the document picker’s copies are deleted', () => {
    const copy = createCachedCopy('DocumentPicker');
    createPickers();
    expect(copy.exists).toBe(false);
  });

  test.each([
    { ageMinutes: 5, exists: true },
    { ageMinutes: 61, exists: false },
  ])('an original photo that is $ageMinutes minutes old exists: $exists', ({ ageMinutes, exists }) => {
    const photo = createCachedCopy('ImagePicker');
    jest.useFakeTimers({ now: photo.lastModified! + ageMinutes * 60_000 });
    createPickers();
    expect(photo.exists).toBe(exists);
  });
});
