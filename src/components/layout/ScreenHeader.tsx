import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { useGoBack } from '../../navigation/useGoBack';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../atoms/AppText';
import { CircleButton } from '../molecules/CircleButton';

const LEADING_ICONS = { back: ChevronLeft, close: X, cancel: X };

interface ScreenHeaderProps {
    title?: string;
    /** The icon and label of the button that leaves the screen. */
    leading?: keyof typeof LEADING_ICONS;
    trailing?: ReactNode;
    /** Takes the place of `title`. */
    children?: ReactNode;
}

export function ScreenHeader({ title, leading = 'back', trailing, children }: ScreenHeaderProps): ReactElement {
    const goBack = useGoBack();
    return (
        <View style={styles.header}>
            <CircleButton icon={LEADING_ICONS[leading]} label={translate(`common.${leading}`)} onPress={goBack} />
            {title !== undefined && (
                <AppText role='heading' variant='subheading' isCentered numberOfLines={2} style={styles.title}>
                    {title}
                </AppText>
            )}
            {children}
            <View style={styles.trailing}>{trailing}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
    title: { flex: 1 },
    trailing: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
});
