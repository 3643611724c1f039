import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack read `message` when it appears or changes. The `alert` role does this on the desktop. */
export function useAnnouncement(message: string): void {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
