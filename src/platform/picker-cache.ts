import { Directory, File, Paths } from 'expo-file-system';

/** Android may restart the app while the camera is open, and the photo must survive until it is recovered. */
const PHOTO_RETENTION_MS = 60 * 60_000;

/** Deletes the pickers' copies of earlier picks, which include whole archives and photos with their location. */
export function clearPickerCache(): void {
  const documentDirectory = new Directory(Paths.cache, 'DocumentPicker');
  if (documentDirectory.exists) documentDirectory.delete();

  const photoDirectory = new Directory(Paths.cache, 'ImagePicker');
  if (!photoDirectory.exists) return;
  const cutoffMs = Date.now() - PHOTO_RETENTION_MS;
  for (const entry of photoDirectory.list()) {
    if (entry instanceof File && entry.lastModified !== null && entry.lastModified < cutoffMs) entry.delete();
  }
}
