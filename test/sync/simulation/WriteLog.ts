import { getSquareContent, getSquareProgress } from '../../../src/domain/square';
import type { CardDocument } from '../../../src/domain/types';

/** Splits a document into its records. The grid's shape is apart, because a merge may grow it. */
function listRecords({ card, squares }: CardDocument) {
    const { size, freeCentre, ...cardFields } = card;
    return [
        { key: card.id, time: card.updatedAt, value: JSON.stringify(cardFields), size, freeCentre },
        ...squares.flatMap((square) => [
            { key: `${square.id} content`, time: square.updatedAt, value: JSON.stringify(getSquareContent(square)) },
            {
                key: `${square.id} progress`,
                time: square.progressUpdatedAt,
                value: JSON.stringify(getSquareProgress(square)),
            },
        ]),
    ];
}

/** The oracle: remembers the latest stored writes of every record, and shares no code with the merge. */
export class WriteLog {
    cardIds = new Set<string>();
    deletedCardIds = new Set<string>();
    private latestWrites = new Map<string, ReturnType<typeof listRecords>>();

    addWrite(document: CardDocument) {
        this.cardIds.add(document.card.id);
        if (document.card.deletedAt !== null) this.deletedCardIds.add(document.card.id);
        for (const record of listRecords(document)) {
            const writes = this.latestWrites.get(record.key) ?? [];
            const latestTime = writes[0]?.time ?? -1;
            if (record.time > latestTime) this.latestWrites.set(record.key, [record]);
            if (record.time === latestTime) writes.push(record);
        }
    }

    /** Returns the keys of the records in `document` that do not hold one of their latest writes. */
    findLostWrites(document: CardDocument) {
        const isKept = (record, write) =>
            record.time === write.time &&
            record.value === write.value &&
            (record.size ?? 0) >= (write.size ?? 0) &&
            (!record.freeCentre || write.freeCentre);
        return listRecords(document)
            .filter((record) => !this.latestWrites.get(record.key).some((write) => isKept(record, write)))
            .map((record) => record.key);
    }
}
