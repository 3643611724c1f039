import { getEmptySquareIds, getGoalKey, getGoalKeys } from './addGoals';
import { type CalendarPeriodType, countDays } from './period';
import { type RandomSource, shuffleItems } from './shuffle';
import type { CardDocument, Period } from './types';

export const IDEA_CATEGORIES = ['health', 'calm', 'people', 'learning', 'making', 'outings', 'home', 'money'] as const;
export type IdeaCategory = (typeof IDEA_CATEGORIES)[number];

/** Braces mark the number that is an idea's counter target: `Read {12} books`. */
export type IdeaCatalog = Record<IdeaCategory, Record<CalendarPeriodType, readonly string[]>>;

export interface Idea {
    text: string;
    target: number | null;
    category: IdeaCategory;
}

const TARGET_PATTERN = /\{([\d,]+)\}/;
const MAX_DAY_SCALE_DAYS = 7;
const MAX_MONTH_SCALE_DAYS = 124;

/** Returns the scale of ideas that suits `period`; a custom period is judged by its length. */
export function getIdeaScale({ periodType, startDate, endDate }: Period): CalendarPeriodType {
    if (periodType !== 'custom') return periodType;
    const dayCount = countDays(startDate, endDate);
    if (dayCount <= MAX_DAY_SCALE_DAYS) return 'day';
    return dayCount <= MAX_MONTH_SCALE_DAYS ? 'month' : 'year';
}

export function getIdeas(catalog: IdeaCatalog, scale: CalendarPeriodType, category: IdeaCategory): Idea[] {
    return catalog[category][scale].map((template) => {
        const digits = TARGET_PATTERN.exec(template)?.[1]?.replaceAll(',', '');
        return { text: template.replace(TARGET_PATTERN, '$1'), target: digits ? Number(digits) : null, category };
    });
}

/** Picks one idea for each empty square, spread evenly over `ideaGroups` and without a goal that the card has. */
export function pickIdeas(ideaGroups: readonly Idea[][], document: CardDocument, getRandom: RandomSource): Idea[] {
    const existingKeys = getGoalKeys(document);
    const rankedIdeas = ideaGroups.flatMap((ideas) => {
        const unusedIdeas = ideas.filter((idea) => !existingKeys.has(getGoalKey(idea.text)));
        return shuffleItems(unusedIdeas, getRandom).map((idea, rank) => ({ idea, rank }));
    });
    return shuffleItems(rankedIdeas, getRandom)
        .sort((first, second) => first.rank - second.rank)
        .slice(0, getEmptySquareIds(document).length)
        .map(({ idea }) => idea);
}
