import { useActionSheet } from '@expo/react-native-action-sheet';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isDarkPalette } from '../domain/color';
import { translate } from '../i18n/translate';
import { useContentLayout } from '../responsive/useContentLayout';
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
    const { windowHeight } = useContentLayout();
    const [choice, setChoice] = useState<{ action: MenuAction | undefined }>();

    // The library reports the choice before it has rendered as closed, and drops a menu that is opened until then.
    useEffect(() => {
        choice?.action?.onPress();
    }, [choice]);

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
                    maxHeight: windowHeight - insets.top,
                    alignSelf: 'center',
                    backgroundColor: colors.surface,
                    borderColor: colors.border,
                    borderWidth: 1,
                    borderBottomWidth: 0,
                    borderTopLeftRadius: radii.sheet,
                    borderTopRightRadius: radii.sheet,
                    paddingTop: spacing.md,
                    paddingHorizontal: spacing.sm,
                    paddingBottom: Math.max(insets.bottom, spacing.sm),
                },
                textStyle: { ...typography.bodyStrong, color: colors.text },
                // Not Fredoka, because a title can quote the user's text.
                titleTextStyle: { ...typography.button, fontSize: 19, lineHeight: 24, color: colors.text },
                messageTextStyle: { ...typography.small, color: colors.textSecondary },
            },
            (index) => setChoice({ action: actions[index ?? actions.length] }),
        );
    };
}
