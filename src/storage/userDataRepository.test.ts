import { buildDocument } from '../../test/buildDocument';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import cardFixture from '../../test/fixtures/card-v1.json';
import settingsFixture from '../../test/fixtures/settings-v1.json';
import { cardFormat } from './schemas';
import { createUserDataRepository, getCardKey } from './userDataRepository';

function loadValues(values) {
    const store = new FakeKeyValueStore();
    store.values = new Map(Object.entries(values));
    const repository = createUserDataRepository(store);
    return { store, repository, userData: repository.load() };
}

const document = buildDocument();
const cardKey = getCardKey(document.card.id);
const encodeWithCard = (fields) => cardFormat.encode({ ...document, card: { ...document.card, ...fields } });

it('opens a card of format version 1 whole', () => {
    const { userData } = loadValues({ [getCardKey(cardFixture.card.id)]: JSON.stringify(cardFixture) });
    expect({ version: 1, ...userData.documents[0] }).toEqual(cardFixture);
});

it('opens settings of format version 1 whole', () => {
    const { userData } = loadValues({ settings: JSON.stringify(settingsFixture) });
    expect({ version: 1, ...userData.settings }).toEqual(settingsFixture);
});

it.each([
    ['truncated JSON', cardFormat.encode(document).slice(0, 200)],
    ['an empty value', ''],
    ['a date that does not exist', encodeWithCard({ endDate: '2027-02-30' })],
    ['a photo name with a path', encodeWithCard({ photoUri: '../secret.jpg' })],
    ['a repeated square id', encodeWithCard({ squareIds: document.card.squareIds.map(() => document.squares[0].id) })],
    ['a free centre on 3x3', encodeWithCard({ freeCentre: true })],
])('reports %s as damaged', (_, text) => {
    expect(loadValues({ [cardKey]: text }).userData.unreadableValues).toEqual([
        { kind: 'card', key: cardKey, reason: 'damaged' },
    ]);
});

it('opens the other cards beside a damaged one', () => {
    const { userData } = loadValues({ 'card.other': '{', [cardKey]: cardFormat.encode(document) });
    expect(userData.documents).toEqual([document]);
});

it('never overwrites a value of a newer version', async () => {
    const { store, repository } = loadValues({ [cardKey]: '{"version":2}' });
    await repository.saveDocument(document);
    expect(store.read(cardKey)).toBe('{"version":2}');
});

it('archives a damaged value before it reuses the key', async () => {
    const { store, repository } = loadValues({ [cardKey]: '{' });
    await repository.saveDocument(document);
    expect(Object.fromEntries(store.values)).toEqual({
        [`damaged.${cardKey}`]: '{',
        [cardKey]: cardFormat.encode(document),
    });
});

it('keeps the bytes of a damaged value that the user dismisses', async () => {
    const { store, repository } = loadValues({ [cardKey]: '{' });
    await repository.archiveDamagedValues();
    expect(Object.fromEntries(store.values)).toEqual({ [`damaged.${cardKey}`]: '{' });
});
