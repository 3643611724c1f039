import { CardScreen } from '../../screens/card/CardScreen';
import { CardFormScreen } from '../../screens/cardForm/CardFormScreen';
import { CardsScreen } from '../../screens/cards/CardsScreen';
import { RearrangeScreen } from '../../screens/rearrange/RearrangeScreen';
import { DefaultThemeSheet } from '../../screens/settings/DefaultThemeSheet';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SquareEditorSheet } from '../../screens/squareEditor/SquareEditorSheet';
import type { RouteTable } from '../routeTable';

export type CardParams = {
    Cards: undefined;
    /** Without parameters, the form creates a card. */
    CardForm: { cardId: string } | undefined;
    Card: { cardId: string };
    SquareEditor: { cardId: string; squareId: string };
    Rearrange: { cardId: string };
    Settings: undefined;
    DefaultTheme: undefined;
};

export const cardRoutes: RouteTable<CardParams> = {
    Cards: { component: CardsScreen },
    CardForm: { component: CardFormScreen, presentation: 'modal' },
    Card: { component: CardScreen },
    SquareEditor: { component: SquareEditorSheet, presentation: 'sheet' },
    Rearrange: { component: RearrangeScreen, presentation: 'modal' },
    Settings: { component: SettingsScreen },
    DefaultTheme: { component: DefaultThemeSheet, presentation: 'sheet' },
};
