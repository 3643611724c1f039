import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '../../i18n/translate';
import { sizes, spacing } from '../../theme/tokens';
import { GlowBackground } from '../atoms/GlowBackground';
import { ThemedStatusBar } from '../atoms/ThemedStatusBar';
import { Button } from '../molecules/Button';
import { StatusMessage } from '../molecules/StatusMessage';

interface RecoveryBoundaryProps {
    onError(error: Error): void;
    children: ReactNode;
}

/** Replaces its children with a recovery screen after a render error. Recovering mounts them again. */
export class RecoveryBoundary extends Component<RecoveryBoundaryProps, { hasError: boolean }> {
    state = { hasError: false };

    static getDerivedStateFromError(): { hasError: boolean } {
        return { hasError: true };
    }

    componentDidCatch(error: Error): void {
        this.props.onError(error);
    }

    render(): ReactNode {
        if (!this.state.hasError) return this.props.children;
        return <RecoveryScreen onRecover={() => this.setState({ hasError: false })} />;
    }
}

function RecoveryScreen({ onRecover }: { onRecover(): void }): ReactElement {
    const { top, bottom } = useSafeAreaInsets();
    return (
        <View style={styles.screen}>
            <ThemedStatusBar />
            <GlowBackground />
            <ScrollView
                contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom + spacing.md }]}
            >
                <StatusMessage
                    icon={TriangleAlert}
                    title={translate('common.recovery.title')}
                    message={translate('common.recovery.message')}
                />
                <Button label={translate('common.recovery.action')} onPress={onRecover} />
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: {
        flexGrow: 1,
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        alignSelf: 'center',
        paddingHorizontal: spacing.lg,
    },
});
