import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to VoiceOver and TalkBack, which ignore the `alert` and `status` roles that browsers announce. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
