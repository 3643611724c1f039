import { useActionSheet } from '@expo/react-native-action-sheet';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isDarkPalette } from '../domain/color';
import { translate } from '../i18n/translate';
import { useColors, usePalette } from '../theme/ThemeScope';
import { radii, sizes, spacing, typography } from '../theme/tokens';

export interface MenuAction {
    label: string;
    isDestructive?: boolean;
    onPress(): void;
}

export interface ActionMenu {
    title?: string;
    message?: string;
    actions: MenuAction[];
    cancelLabel?: string;
}

/** Returns a function that shows a menu or a confirmation in the platform's action sheet. */
export function useActionMenu(): (menu: ActionMenu) => void {
    const { showActionSheetWithOptions } = useActionSheet();
    const colors = useColors();
    const palette = usePalette();
    const insets = useSafeAreaInsets();

    return ({ title, message, actions, cancelLabel = translate('common.cancel') }) => {
        Keyboard.dismiss();
        showActionSheetWithOptions(
            {
                title,
                message,
                options: [...actions.map((action) => action.label), cancelLabel],
                cancelButtonIndex: actions.length,
                destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? [index] : [])),
                userInterfaceStyle: isDarkPalette(palette) ? 'dark' : 'light',
                useModal: true,
                destructiveColor: colors.danger,
                containerStyle: {
                    width: '100%',
                    maxWidth: sizes.maxContentWidth,
                    alignSelf: 'center',
                    backgroundColor: colors.sheet,
                    borderTopLeftRadius: radii.sheet,
                    borderTopRightRadius: radii.sheet,
                    paddingTop: spacing.md,
                    paddingHorizontal: spacing.sm,
                    paddingBottom: insets.bottom,
                },
                textStyle: { ...typography.bodyStrong, color: colors.text },
                titleTextStyle: { ...typography.button, color: colors.text },
                messageTextStyle: { ...typography.small, color: colors.textSecondary },
                separatorStyle: { backgroundColor: colors.border },
            },
            (index) => actions[index ?? actions.length]?.onPress(),
        );
    };
}
