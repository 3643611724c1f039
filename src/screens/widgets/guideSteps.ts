import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import Clock from 'lucide-react-native/icons/clock';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Image from 'lucide-react-native/icons/image';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type strings from '../../i18n/locales/en/widgets.json';
import { translate } from '../../i18n/translate';
import type { SystemService } from '../../services/core';

export const WIDGET_LOCATIONS = ['home', 'lock'] as const;
export type WidgetLocation = (typeof WIDGET_LOCATIONS)[number];

/** One row in the picture of a system screen. */
export interface PictureRow {
    label: keyof typeof strings.guide.pictures;
    icon?: LucideIcon;
    value?: keyof typeof strings.guide.pictures;
    control?: 'switchOn' | 'switchOff' | 'checked' | 'unchecked';
}

export interface GuideStep {
    id: keyof typeof strings.guide.steps;
    picture: PictureRow[];
}

const SET_WALLPAPER_ROW: PictureRow = { label: 'setWallpaper', icon: Smartphone };
const LOCK_SCREEN_ROW: PictureRow = { label: 'lockScreen', control: 'checked' };
const PREVIEW_ROW: PictureRow = { label: 'showPreview', control: 'switchOff' };
const APP_TRIGGER_ROWS: PictureRow[] = [
    { label: 'app', icon: AppWindow, value: 'appName' },
    { label: 'isClosed', control: 'checked' },
];

function getOptionsStep(iosVersion: number): GuideStep {
    if (iosVersion < 17) return { id: 'options16', picture: [LOCK_SCREEN_ROW, PREVIEW_ROW] };
    return {
        id: 'options',
        picture: [
            LOCK_SCREEN_ROW,
            PREVIEW_ROW,
            { label: 'crop', control: 'switchOff' },
            { label: 'blur', control: 'switchOff' },
        ],
    };
}

function getTriggerStep(iosVersion: number): GuideStep {
    if (iosVersion < 17)
        return { id: 'trigger16', picture: [...APP_TRIGGER_ROWS, { label: 'ask', control: 'switchOff' }] };
    if (iosVersion < 27)
        return { id: 'trigger17', picture: [...APP_TRIGGER_ROWS, { label: 'immediately', control: 'checked' }] };
    return { id: 'trigger27', picture: [...APP_TRIGGER_ROWS, { label: 'whenLocked', control: 'switchOn' }] };
}

/** The help text refers to these steps by number. */
export function getShortcutSteps(iosVersion: number): GuideStep[] {
    return [
        {
            id: 'wallpaper',
            picture: [
                { label: 'photos', icon: Image, control: 'checked' },
                { label: 'photoShuffle', icon: Shuffle, control: 'unchecked' },
            ],
        },
        { id: 'shortcut', picture: [{ label: 'render', icon: Grid3x3 }, SET_WALLPAPER_ROW] },
        getOptionsStep(iosVersion),
        {
            id: 'test',
            picture: [
                { label: 'allowOnce', control: 'unchecked' },
                { label: 'alwaysAllow', control: 'checked' },
            ],
        },
        getTriggerStep(iosVersion),
        { id: 'daily', picture: [{ label: 'timeOfDay', icon: Clock, value: 'daily' }] },
    ];
}

function getAddWidgetStepIds(
    { platform, osVersion }: SystemService,
    location: WidgetLocation,
): (keyof typeof strings.adding.steps)[] {
    if (platform === 'android') return ['holdHome', 'tapWidgets', 'drag'];
    if (location === 'lock') return ['holdLock', 'tapWidgetArea', 'chooseShape'];
    return ['holdHome', osVersion < 18 ? 'tapPlus' : 'tapEdit', 'chooseSize'];
}

export function getAddWidgetSteps(system: SystemService, location: WidgetLocation): string[] {
    return getAddWidgetStepIds(system, location).map((id) => translate(`widgets.adding.steps.${id}`));
}
