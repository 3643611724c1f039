import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row, type RowProps } from '../../components/molecules/Row';
import { useColors } from '../../theme/ThemeScope';

/** A row whose action takes time. While `isBusy`, it shows a spinner and ignores presses. */
export function BusyRow({ isBusy, isDisabled, ...rowProps }: RowProps & { isBusy: boolean }): ReactElement {
    const colors = useColors();
    const spinner = isBusy ? <ActivityIndicator aria-hidden color={colors.text} /> : undefined;
    return <Row {...rowProps} isDisabled={isBusy || isDisabled} accessory={spinner} />;
}
