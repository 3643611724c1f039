import { useAppNavigation } from './useAppNavigation';

/** Returns a function that closes the route. A second tap, which can arrive while it is leaving, does nothing. */
export function useGoBack(): () => void {
    const navigation = useAppNavigation();
    return () => {
        if (navigation.isFocused()) navigation.goBack();
    };
}
