/** A seeded linear congruential generator, so that a failing schedule can be replayed from its seed. */
export class Random {
    private state: number;

    constructor(seed: number) {
        this.state = Math.imul(seed, 0x9e3779b1);
    }

    /** Returns an integer from 0 to `limit` − 1. */
    nextInteger(limit: number) {
        this.state = (Math.imul(this.state, 1664525) + 1013904223) >>> 0;
        return Math.floor((this.state / 2 ** 32) * limit);
    }

    nextBoolean(truePercent = 50) {
        return this.nextInteger(100) < truePercent;
    }

    pickItem<Item>(items: readonly Item[]): Item {
        return items[this.nextInteger(items.length)];
    }
}
