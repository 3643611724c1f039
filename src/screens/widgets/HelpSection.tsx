import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { RowGroup } from '../../components/molecules/Panel';
import { Row } from '../../components/molecules/Row';
import { Section } from '../../components/molecules/Section';
import { translate } from '../../i18n/translate';
import { useColors } from '../../theme/ThemeScope';
import { sizes, spacing } from '../../theme/tokens';

/** Problems whose answers expand one at a time. */
export function HelpSection({ topics }: { topics: readonly { title: string; body: string }[] }): ReactElement {
    const colors = useColors();
    const [expandedTitle, setExpandedTitle] = useState<string | null>(null);
    return (
        <Section title={translate('widgets.guide.helpTitle')}>
            <RowGroup>
                {topics.map(({ title, body }) => {
                    const isExpanded = title === expandedTitle;
                    const Chevron = isExpanded ? ChevronUp : ChevronDown;
                    return (
                        <Fragment key={title}>
                            <Row
                                title={title}
                                aria-expanded={isExpanded}
                                accessory={<Chevron size={sizes.icon} color={colors.textSecondary} />}
                                onPress={() => setExpandedTitle(isExpanded ? null : title)}
                            />
                            {isExpanded && (
                                <AppText variant='small' color='textSecondary' style={styles.body}>
                                    {body}
                                </AppText>
                            )}
                        </Fragment>
                    );
                })}
            </RowGroup>
        </Section>
    );
}

const styles = StyleSheet.create({
    body: { paddingHorizontal: 14, paddingBottom: spacing.lg },
});
