import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/**
 * `usePreventRemove` does not see a browser's Back and Forward buttons, so they are cancelled through the Navigation
 * API. Phones and older browsers lack that API, and there this hook does nothing.
 */
export function usePreventHistoryTraversal(isEnabled: boolean, onPrevented: (resume: () => void) => void): void {
  const isActive = useIsFocused() && isEnabled;
  const handleNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onPrevented(() => navigation.traverseTo(event.destination.key));
  });
  useEffect(() => {
    if (!isActive || typeof navigation === 'undefined') return undefined;
    navigation.addEventListener('navigate', handleNavigate);
    return () => navigation.removeEventListener('navigate', handleNavigate);
  }, [isActive]);
}
