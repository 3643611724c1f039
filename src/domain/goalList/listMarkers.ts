import { normalizeLine } from '../text';

export interface ListItem {
    /** The text without its markers; empty when the source holds nothing else. */
    text: string;
    done: boolean;
    /** The source starts with a bullet, a number or a checkbox. A tick alone does not count. */
    hasListMarker: boolean;
    /** The source is a Markdown heading, ends with a colon, or is bold and has no list marker. */
    hasHeadingSyntax: boolean;
}

/** U+F0A7 to U+F0FC are the Symbol and Wingdings bullets that Word puts on the clipboard. */
const BULLET = /^(?:[•⦁◦▪▫‣⁃∙·・●○■◆◇❖➢➤►▶→\uF0A7-\uF0FC]\uFE0F?|[-–—+>](?=\s|$|[\p{L}[])|\*(?=\s|$|\p{L}[^*]*$))\s*/u;

const NUMBERINGS = [
    /^\d{1,3}[.)](?!\d)\s*/, // 1. and 1), but not 3.5
    /^\d{1,2}\s?[-–—:]\s+(?!\d)/, // 1 - and 1:, but not 7:30 or 5 - 10
    /^(?:\(\d{1,3}\)|#\d{1,2}[.:]?)(?:\s+|$)/,
    /^(?:[a-z]|[ivx]{2,4})[.)](?:\s+|$)/,
    /^[A-Z]\)(?:\s+|$)/,
    /^(?:\d{1,3}[、．）](?!\d)|[①-⑳🔟]|(?:\d\uFE0F?\u20E3)+)\s*/u,
];

const OPEN_CHECKBOX = /^(?:\[[ /-]?\]|\( ?\)|[◯☐□▢◻⬜🔲❏]\uFE0F?)\s*/u;
const TICKED_CHECKBOX = /^(?:\[ ?[x✓✔] ?\]|\(x\)|[☑☒🗹]\uFE0F?)\s*/iu;
const LEADING_TICK = /^[✓✔✅√]\uFE0F?\s*/u;
const TRAILING_TICK = / ?[✓✔✅☑]\uFE0F?$/u;

const MARKDOWN_HEADING = /^#{1,6} /;
const BOLD_TEXT = /^(?:\*\*([^*]+)\*\*|\*([^*]+)\*|__([^_]+)__)$/;
const STRUCK_TEXT = /^~~([^~]+)~~$/;
const INLINE_BOLD_TEXT = /\*\*([^*]+)\*\*/g;
const MARKDOWN_LINK = /\[([^\]]+)\]\(https?:[^\s)]+\)/g;
const DIVIDER = /^[-–—_=*:~.`⸻─ ]+$/;

/** Separates one line or cell into its markers and its text. */
export function parseListItem(source: string): ListItem {
    let text = normalizeLine(source);

    function removeMatch(pattern: RegExp, replacement = ''): boolean {
        const isMatch = pattern.test(text);
        text = text.replace(pattern, replacement);
        return isMatch;
    }

    removeMatch(DIVIDER);
    const isMarkdownHeading = removeMatch(MARKDOWN_HEADING);
    const hasLeadingTick = removeMatch(LEADING_TICK);
    const hasBullet = removeMatch(BULLET);
    const hasNumberBeforeCheckbox = NUMBERINGS.some((pattern) => removeMatch(pattern));
    const hasOpenCheckbox = removeMatch(OPEN_CHECKBOX);
    const hasTickedCheckbox = removeMatch(TICKED_CHECKBOX);
    const hasNumber = hasNumberBeforeCheckbox || NUMBERINGS.some((pattern) => removeMatch(pattern));
    const hasTickAfterMarker = removeMatch(LEADING_TICK);
    const hasTrailingTick = removeMatch(TRAILING_TICK);
    const isStruck = removeMatch(STRUCK_TEXT, '$1');
    const isBold = removeMatch(BOLD_TEXT, '$1$2$3');

    const hasListMarker = hasBullet || hasNumber || hasOpenCheckbox || hasTickedCheckbox;
    return {
        text: text.replace(INLINE_BOLD_TEXT, '$1').replace(MARKDOWN_LINK, '$1').trim(),
        done: hasTickedCheckbox || hasLeadingTick || hasTickAfterMarker || hasTrailingTick || isStruck,
        hasListMarker,
        hasHeadingSyntax: isMarkdownHeading || /[:：]$/.test(text) || (isBold && !hasListMarker),
    };
}
