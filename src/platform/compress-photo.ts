import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { getCompressedSize, isPng, PHOTO_JPEG_QUALITY } from '../core/documents/photo-compression';

export async function compressPhoto(bytes: Uint8Array): Promise<Uint8Array> {
  const inputFile = new File(Paths.cache, randomUUID());
  inputFile.write(bytes);
  try {
    const outputFile = await reencodeImage(inputFile, bytes);
    const compressed = await outputFile.bytes();
    outputFile.delete();
    return compressed;
  } finally {
    inputFile.delete();
  }
}

async function reencodeImage(inputFile: File, bytes: Uint8Array): Promise<File> {
  // Android's JPEG encoder turns transparency black, which would hide the black text of a receipt saved as a PNG.
  const format = Platform.OS === 'android' && isPng(bytes) ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(inputFile.uri);
  // A decoded photo takes about 50 MB of native memory, so a batch cannot wait for the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    const size = getCompressedSize(bytes, image);
    if (size.width < image.width || size.height < image.height) {
      context.resize(size);
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    const { uri } = await image.saveAsync({ format, compress: PHOTO_JPEG_QUALITY });
    return new File(uri);
  } finally {
    for (const object of nativeObjects) object.release();
  }
}
