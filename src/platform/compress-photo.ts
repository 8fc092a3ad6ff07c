import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PIXELS } from '../data/services/pickers';

export async function compressPhoto(bytes: Uint8Array): Promise<Uint8Array> {
  // Android's JPEG encoder turns transparency black, which would hide the black text of a receipt saved as a PNG.
  const format = Platform.OS === 'android' && bytes[0] === 0x89 ? SaveFormat.PNG : SaveFormat.JPEG;
  const original = new File(Paths.cache, randomUUID());
  original.write(bytes);
  try {
    const redrawn = new File(await redraw(original.uri, format));
    const compressed = await redrawn.bytes();
    redrawn.delete();
    return compressed;
  } finally {
    original.delete();
  }
}

async function redraw(uri: string, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo takes about 50 MB, so a pile of them cannot wait for the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > PHOTO_LONG_EDGE_PIXELS) {
      context.resize({ [image.width > image.height ? 'width' : 'height']: PHOTO_LONG_EDGE_PIXELS });
      image = await context.renderAsync();
      held.push(image);
    }
    return (await image.saveAsync({ format, compress: PHOTO_JPEG_QUALITY })).uri;
  } finally {
    for (const object of held) object.release();
  }
}
