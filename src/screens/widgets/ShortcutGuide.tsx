import ExternalLink from 'lucide-react-native/icons/external-link';
import Play from 'lucide-react-native/icons/play';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/molecules/Button';
import { Panel, RowGroup } from '../../components/molecules/Panel';
import { useServices } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/tokens';
import { GuideIntro } from './GuideIntro';
import { getShortcutSteps, type GuideStep } from './guideSteps';
import { HelpSection } from './HelpSection';
import { LastRunRow, TestResultNotice } from './ShortcutStatus';
import { StepNumber } from './StepNumber';
import { StepPicture } from './StepPicture';
import { useShortcutStatus } from './useShortcutStatus';
import { WidgetCardRow } from './WidgetCardRow';

const HELP_TOPICS = ['unchanged', 'asks', 'cropped', 'wrongCard', 'missing', 'intermittent'] as const;

/** On iOS only the Shortcuts app can set the wallpaper, and an app cannot install an automation. */
export function ShortcutGuide(): ReactElement {
    const { system } = useServices();
    const { lastRun, testResult, openShortcuts, runTest } = useShortcutStatus();
    return (
        <Screen
            header={<ScreenHeader title={translate('widgets.guide.title')} />}
            footer={
                <Button
                    icon={ExternalLink}
                    label={translate('widgets.guide.openShortcuts')}
                    onPress={() => void openShortcuts()}
                />
            }
        >
            <GuideIntro message={translate('widgets.guide.intro')} />
            <RowGroup>
                <LastRunRow lastRun={lastRun} />
                <WidgetCardRow />
            </RowGroup>
            {getShortcutSteps(system.osVersion).map((step, index) => (
                <Fragment key={step.id}>
                    <StepPanel step={step} number={index + 1} />
                    {step.id === 'test' && (
                        <>
                            {testResult && <TestResultNotice result={testResult} />}
                            <Button
                                variant='secondary'
                                icon={Play}
                                label={translate('widgets.guide.test.run')}
                                onPress={() => void runTest()}
                            />
                        </>
                    )}
                </Fragment>
            ))}
            <HelpSection
                topics={HELP_TOPICS.map((topic) => ({
                    title: translate(`widgets.guide.help.${topic}.title`),
                    body: translate(`widgets.guide.help.${topic}.body`),
                }))}
            />
        </Screen>
    );
}

function StepPanel({ step, number }: { step: GuideStep; number: number }): ReactElement {
    const name = translate('widgets.guide.shortcutName');
    const title = translate(`widgets.guide.steps.${step.id}.title`);
    return (
        <Panel style={styles.panel}>
            <View style={styles.header}>
                <StepNumber number={number} />
                <AppText
                    role='heading'
                    aria-label={translate('widgets.guide.stepLabel', { number, title })}
                    variant='bodyStrong'
                    style={styles.title}
                >
                    {title}
                </AppText>
            </View>
            <AppText variant='small' color='textSecondary'>
                {translate(`widgets.guide.steps.${step.id}.body`, { name })}
            </AppText>
            <StepPicture title={step.id === 'shortcut' ? name : undefined} rows={step.picture} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { paddingBottom: 0 },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
});
