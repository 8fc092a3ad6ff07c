import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { compressPhoto } from '../../src/platform/compress-photo';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const JPEG = Uint8Array.from([0xff, 0xd8, 0xff, 1, 2, 3]);
const PNG = Uint8Array.from([0x89, 0x50, 0x4e, 0x47]);

function mockManipulator(width: number, height: number) {
  const saveAsync = jest.fn(async () => {
    const saved = new File(Paths.cache, 'saved');
    saved.write(Uint8Array.from([9, 9]));
    return { uri: saved.uri };
  });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: jest.fn(async () => image), release: jest.fn() };
  const sources: Uint8Array[] = [];
  ImageManipulator.manipulate = (uri) => (sources.push(new File(uri as string).bytesSync()), context as never);
  return { context, image, sources };
}

test.each([
  [4032, 3024, [[{ width: 2000, height: 1500 }]]],
  [3024, 4032, [[{ width: 1500, height: 2000 }]]],
  [2000, 800, []],
])('a photo of %i by %i is redrawn as a JPEG of quality 0.8, within 2,000 pixels', async (width, height, resizes) => {
  const { context, image, sources } = mockManipulator(width, height);
  expect([...(await compressPhoto(JPEG))]).toEqual([9, 9]);
  expect(sources).toEqual([JPEG]);
  expect(context.resize.mock.calls).toEqual(resizes);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(image.release).toHaveBeenCalled();
  expect(Paths.cache.list()).toEqual([]);
});

test('a PNG stays one on Android, whose JPEG encoder turns transparency black', async () => {
  const { image } = mockManipulator(1080, 1920);
  await compressPhoto(PNG);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: Platform.OS === 'android' ? 'png' : 'jpeg', compress: 0.8 });
});

test('a file that is no picture is rejected, and leaves nothing behind', async () => {
  const { context } = mockManipulator(0, 0);
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(compressPhoto(JPEG)).rejects.toThrow('Could not load');
  expect(context.release).toHaveBeenCalled();
  expect(Paths.cache.list()).toEqual([]);
});
