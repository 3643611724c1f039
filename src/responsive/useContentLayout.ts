import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { type ContentLayout, getContentLayout } from './contentLayout';

export function useContentLayout(): ContentLayout {
    const { width, height } = useSafeAreaFrame();
    return getContentLayout(width, height);
}
