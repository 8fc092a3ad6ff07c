// Android may close the app while the camera is in front. A bookmark leads back to the screen that asked for the photo.
import { useLocalSearchParams, useRouter, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import * as z from 'zod';

import { useAccount } from '../shared/app-context';

const DRAFT_KEY = 'picker-bookmark';
const bookmarkSchema = z.object({ pathname: z.string(), params: z.record(z.string(), z.string()) });

export function usePickerBookmark(): <Picked>(pick: () => Promise<Picked>) => Promise<Picked> {
  const { drafts } = useAccount();
  const bookmark = { pathname: `/${useSegments().join('/')}`, params: useLocalSearchParams() };
  return async (pick) => {
    if (Platform.OS !== 'android') return pick();
    await drafts.write(DRAFT_KEY, bookmark);
    return pick().finally(() => drafts.remove(DRAFT_KEY));
  };
}

/** For the first screen after a launch. */
export function useReturnToPickerBookmark(): void {
  const { drafts } = useAccount();
  const router = useRouter();
  useEffect(() => {
    const bookmark = bookmarkSchema.safeParse(drafts.read(DRAFT_KEY)).data;
    if (!bookmark) return;
    void drafts.remove(DRAFT_KEY);
    router.push(bookmark);
  }, [drafts, router]);
}
