import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export function useIsKeyboardVisible(): boolean {
    const [isVisible, setVisible] = useState(false);
    useEffect(() => {
        // Android emits only the "did" events.
        const subscriptions = [
            Keyboard.addListener('keyboardWillShow', () => setVisible(true)),
            Keyboard.addListener('keyboardDidShow', () => setVisible(true)),
            Keyboard.addListener('keyboardWillHide', () => setVisible(false)),
            Keyboard.addListener('keyboardDidHide', () => setVisible(false)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);
    return isVisible;
}
