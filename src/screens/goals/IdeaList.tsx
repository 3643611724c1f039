import { type ReactElement, useState } from 'react';

import { RowGroup } from '../../components/molecules/Panel';
import { Section } from '../../components/molecules/Section';
import { getGoalKey, getGoalKeys, isGoalUnchanged, type AssignedGoal } from '../../domain/addGoals';
import type { Idea } from '../../domain/ideas';
import type { CardDocument } from '../../domain/types';
import { useAppStore, useServices } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { ChoiceRow } from './ChoiceRow';

interface IdeaListProps {
    document: CardDocument;
    ideas: Idea[];
    canAdd: boolean;
}

/** A tap adds an idea to the card. A second tap removes it, but only an idea that this list has added. */
export function IdeaList({ document, ideas, canAdd }: IdeaListProps): ReactElement[] {
    const cardId = document.card.id;
    const { goals } = useAppStore();
    const { haptics } = useServices();
    const [addedGoals, setAddedGoals] = useState<AssignedGoal[]>([]);
    const removableGoals = addedGoals.filter((goal) => isGoalUnchanged(document, goal));
    const goalKeys = getGoalKeys(document);

    function addIdea(idea: Idea): void {
        haptics.playTick();
        setAddedGoals([...removableGoals, ...goals.addGoals(cardId, [idea]).assignedGoals]);
    }

    function renderIdea(idea: Idea): ReactElement {
        const removableGoal = removableGoals.find(({ text }) => text === idea.text);
        const isOnCard = goalKeys.has(getGoalKey(idea.text));
        const isDisabled = isOnCard ? !removableGoal : !canAdd;
        return (
            <ChoiceRow
                key={idea.text}
                title={idea.text}
                detail={isOnCard && isDisabled ? translate('goals.ideas.onCard') : undefined}
                badge={isOnCard && isDisabled ? undefined : getCounterBadge(idea)}
                isChecked={isOnCard}
                isDisabled={isDisabled}
                tone={isDisabled ? 'muted' : 'normal'}
                onPress={() => (removableGoal ? goals.removeGoals(cardId, [removableGoal]) : addIdea(idea))}
            />
        );
    }

    return [...new Set(ideas.map(({ category }) => category))].map((category) => (
        <Section key={category} title={translate(`goals.ideas.categories.${category}`)}>
            <RowGroup>{ideas.filter((idea) => idea.category === category).map(renderIdea)}</RowGroup>
        </Section>
    ));
}

function getCounterBadge({ target }: Idea): { text: string; label: string } | undefined {
    if (target === null) return undefined;
    return {
        text: translate('card.progress.fraction', { done: 0, total: target }),
        label: translate('goals.ideas.counter'),
    };
}
