import { useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** After a reload or a deep link there is no screen behind, so Back leads to the home's dashboard or the list. */
export function useGoBack(): () => void {
  const router = useRouter();
  const { propertyId } = useLocalSearchParams<{ propertyId?: string }>();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(propertyId === undefined ? '/' : `/homes/${propertyId}`);
  }, [router, propertyId]);
}
