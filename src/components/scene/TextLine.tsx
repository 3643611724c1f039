import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { getCenteredBaseline, measureText } from '../../scene/fonts';
import type { TextShape } from '../../scene/types';

/** In ems. It leaves room for stacked accents and emoji; both fonts centre their capitals in the line box. */
const LINE_BOX_HEIGHT = 1.7;

/** In ems. The box is wider than the measured text, so that the platform never clips the line. */
const SPARE_WIDTH = 3;

const ALIGNMENTS = {
    start: { textAlign: 'left', anchorFraction: 0 },
    middle: { textAlign: 'center', anchorFraction: 0.5 },
    end: { textAlign: 'right', anchorFraction: 1 },
} as const;

interface TextLineProps extends TextShape {
    zoom: number;
}

export const TextLine = memo(function TextLine(props: TextLineProps): ReactElement {
    const { text, x, y, font, color, anchor, zoom } = props;
    const { textAlign, anchorFraction } = ALIGNMENTS[anchor];
    const fontSize = props.fontSize * zoom;
    const width = (measureText(text, font) + SPARE_WIDTH) * fontSize;
    const lineHeight = fontSize * LINE_BOX_HEIGHT;
    const left = x * zoom - width * anchorFraction;
    const top = y * zoom - getCenteredBaseline(lineHeight / 2, fontSize);
    return (
        <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[
                styles.line,
                { left, top, minWidth: width, width, lineHeight, fontSize, fontFamily: font, color, textAlign },
            ]}
        >
            {text}
        </Text>
    );
});

const styles = StyleSheet.create({
    line: { position: 'absolute', includeFontPadding: false, userSelect: 'none' },
});
