import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/molecules/Button';
import { Panel, RowGroup } from '../../components/molecules/Panel';
import { SegmentedControl } from '../../components/molecules/SegmentedControl';
import { useAppStore, useServices } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { useContentLayout } from '../../responsive/useContentLayout';
import type { HomeWidgetSize } from '../../services/widgets';
import { ThemeScope, useColors } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';
import { getAddWidgetSteps, WIDGET_LOCATIONS, type WidgetLocation } from './guideSteps';
import { StepNumber } from './StepNumber';
import { useWidgetSnapshot } from './useWidgetSnapshot';
import { WidgetCardRow } from './WidgetCardRow';
import { LockWidgetsPreview, MediumWidgetPreview, SmallWidgetPreview } from './WidgetPreviews';

export function AddWidgetScreen(): ReactElement {
    const { system, widgetHost } = useServices();
    const [location, setLocation] = useState<WidgetLocation>('home');
    return (
        <Screen
            isDialog
            header={<ScreenHeader title={translate('widgets.adding.title')} />}
            footer={widgetHost?.requestWidget && <AddButtons requestWidget={widgetHost.requestWidget} />}
        >
            {system.platform === 'ios' && (
                <SegmentedControl
                    label={translate('widgets.adding.location')}
                    options={WIDGET_LOCATIONS.map((value) => ({ value, label: translate(`widgets.adding.${value}`) }))}
                    value={location}
                    onChange={setLocation}
                />
            )}
            <Previews location={location} />
            <Panel>
                {getAddWidgetSteps(system, location).map((title, index) => (
                    <View key={title} style={styles.step}>
                        <StepNumber number={index + 1} />
                        <AppText variant='small' style={styles.fill}>
                            {title}
                        </AppText>
                    </View>
                ))}
            </Panel>
            <RowGroup>
                <WidgetCardRow />
            </RowGroup>
        </Screen>
    );
}

function Previews({ location }: { location: WidgetLocation }): ReactElement {
    const { snapshot, theme } = useWidgetSnapshot();
    const { isCompact } = useContentLayout();
    const backdrop = [styles.backdrop, { backgroundColor: useColors().accentTint }];
    if (location === 'lock') {
        return (
            <View style={[backdrop, styles.lockPreview]}>
                <AppText aria-hidden variant='bodyStrong' allowFontScaling={false} style={styles.clock}>
                    {translate('widgets.guide.pictures.clock')}
                </AppText>
                <LockWidgetsPreview snapshot={snapshot} />
            </View>
        );
    }
    return (
        <View style={[backdrop, styles.homePreviews]}>
            <ThemeScope theme={theme}>
                {!isCompact && <SmallWidgetPreview snapshot={snapshot} />}
                <MediumWidgetPreview snapshot={snapshot} />
            </ThemeScope>
        </View>
    );
}

function AddButtons({ requestWidget }: { requestWidget: (size: HomeWidgetSize) => Promise<boolean> }): ReactElement {
    const { system } = useServices();
    const { showToast } = useAppStore();

    async function addWidget(size: HomeWidgetSize): Promise<void> {
        const isRequested = await requestWidget(size).catch((error: unknown) => {
            system.logError(`Requesting a widget of size=${size} failed`, error);
            return false;
        });
        if (!isRequested) showToast({ message: translate('widgets.adding.manual') });
    }

    return (
        <View style={styles.buttons}>
            <Button
                variant='secondary'
                label={translate('widgets.adding.addSmall')}
                onPress={() => void addWidget('small')}
                style={styles.fill}
            />
            <Button
                label={translate('widgets.adding.addMedium')}
                onPress={() => void addWidget('medium')}
                style={styles.fill}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
    backdrop: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, borderRadius: radii.sheet },
    homePreviews: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', gap: spacing.lg },
    lockPreview: { alignItems: 'center' },
    clock: { fontSize: 64, lineHeight: 80 },
    buttons: { flexDirection: 'row', gap: spacing.sm },
});
