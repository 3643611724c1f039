/** Six-digit hex colours. */
export interface Palette {
    bg: string;
    square: string;
    done: string;
    line: string;
    text: string;
}

export interface Theme {
    id: string;
    name: string;
    pro: boolean;
    palette: Palette;
}

export const DEFAULT_THEME: Theme = {
    id: 'ink',
    name: 'Ink',
    pro: false,
    palette: { bg: '#14122B', square: '#262349', done: '#FF7A9C', line: '#FFD166', text: '#F7F5FF' },
};

export const THEMES: readonly Theme[] = [
    DEFAULT_THEME,
    {
        id: 'paper',
        name: 'Paper',
        pro: false,
        palette: { bg: '#F7EEDF', square: '#FFFDF8', done: '#FFB08F', line: '#B93A0B', text: '#2A2118' },
    },
    {
        id: 'mint',
        name: 'Mint',
        pro: false,
        palette: { bg: '#0B2422', square: '#17403C', done: '#63E6B9', line: '#FDE68A', text: '#ECFDF8' },
    },
    {
        id: 'dusk',
        name: 'Dusk',
        pro: true,
        palette: { bg: '#35103F', square: '#571D55', done: '#FFA264', line: '#FFEBB0', text: '#FFF3EC' },
    },
    {
        id: 'glacier',
        name: 'Glacier',
        pro: true,
        palette: { bg: '#DEECFA', square: '#FFFFFF', done: '#9CCBFF', line: '#12489B', text: '#0B2545' },
    },
    {
        id: 'volt',
        name: 'Volt',
        pro: true,
        palette: { bg: '#050507', square: '#18181F', done: '#C6FF3D', line: '#FF4FD8', text: '#FAFAFA' },
    },
    {
        id: 'blossom',
        name: 'Blossom',
        pro: true,
        palette: { bg: '#FCE4EC', square: '#FFF9FB', done: '#F8A9C1', line: '#A3204F', text: '#45142A' },
    },
    {
        id: 'tide',
        name: 'Tide',
        pro: true,
        palette: { bg: '#061D3A', square: '#10365F', done: '#62CBFF', line: '#FFD98A', text: '#EEF7FF' },
    },
    {
        id: 'gilt',
        name: 'Gilt',
        pro: true,
        palette: { bg: '#14110B', square: '#2A2418', done: '#E8BE5C', line: '#FFF4D6', text: '#FBF3DF' },
    },
];

/** Returns the theme with `themeId`, or the default for an id that this version does not have. */
export function getTheme(themeId: string): Theme {
    return THEMES.find((theme) => theme.id === themeId) ?? DEFAULT_THEME;
}
