import i18n from 'i18n-js';

import { en } from './locales/en';

/** The dot-separated paths to the strings and plural forms of a locale object. */
type KeyPath<Node> = {
    [Key in keyof Node & string]: Node[Key] extends string | { other: string } ? Key : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPath<typeof en>;

i18n.translations = { en };

/** Fills `%{name}` placeholders from `values`; `values.count` selects the plural form. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
    return i18n.t(key, values);
}
