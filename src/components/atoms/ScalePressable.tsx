import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePressScale } from '../../animations/usePressScale';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
    style?: StyleProp<ViewStyle>;
}

/** A button, unless `role` says otherwise, that shrinks while pressed. */
export function ScalePressable({ style, ...props }: ScalePressableProps): ReactElement {
    const pressScale = usePressScale();
    return (
        <AnimatedPressable
            role='button'
            onPressIn={() => pressScale.setPressed(true)}
            onPressOut={() => pressScale.setPressed(false)}
            style={[style, pressScale.style]}
            {...props}
        />
    );
}
