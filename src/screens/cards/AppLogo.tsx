import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { mixColors } from '../../domain/color';
import { translate } from '../../i18n/translate';
import { useColors } from '../../theme/ThemeScope';

/** The app's name, shaded letter by letter from the accent to the highlight colour. */
export function AppLogo(): ReactElement {
    const { accentText, highlight } = useColors();
    const name = translate('common.appName');
    return (
        <AppText role='heading' aria-label={name} variant='title' allowFontScaling={false} style={styles.logo}>
            {[...name].map((letter, index) => (
                <Text key={index} style={{ color: mixColors(accentText, highlight, index / (name.length - 1)) }}>
                    {letter}
                </Text>
            ))}
        </AppText>
    );
}

const styles = StyleSheet.create({
    logo: { flex: 1, fontSize: 38, lineHeight: 46 },
});
