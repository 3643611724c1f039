import { readFileSync } from 'node:fs';

import { buildDocument } from '../../test/buildDocument';
import { MAX_GOAL_LENGTH, MAX_NOTE_LENGTH } from '../domain/text';
import { cardFileFormat, entitlementFileFormat } from './fileFormats';
import { getRevision } from './revision';
import { bindingFormat, cursorEntryFormat, publishedEntitlementFormat } from './syncStateRepository';

const decodeFixture = (name, format) => format.decode(readFileSync(`test/fixtures/${name}-v1.json`, 'utf8'));

it.each([
    ['sync-card', cardFileFormat, { card: { title: 'January reset' } }],
    ['sync-entitlement', entitlementFileFormat, { plan: 'yearly' }],
    ['sync-binding', bindingFormat, { accountId: 'account-1' }],
    ['sync-cursor-entry', cursorEntryFormat, { status: 'ok' }],
    ['sync-published-entitlement', publishedEntitlementFormat, { fileVersion: '1799574060000-150' }],
])('opens the %s fixture of version 1', (name, format, expected) => {
    expect(decodeFixture(name, format)).toMatchObject({ status: 'ok', value: expected });
});

it('computes the revision that stored cursors hold, so an app update uploads nothing', () => {
    const document = decodeFixture('sync-card', cardFileFormat).value;

    expect(getRevision(document)).toBe(decodeFixture('sync-cursor-entry', cursorEntryFormat).value.revision);
});

it('has a size limit above the largest valid card', () => {
    // One grapheme cluster of 32 code units, each three bytes in UTF-8.
    const grapheme = `每${'\u20d0'.repeat(31)}`;
    const content = { text: grapheme.repeat(MAX_GOAL_LENGTH), note: grapheme.repeat(MAX_NOTE_LENGTH) };
    const { card, squares } = buildDocument({ size: 5 });
    const text = cardFileFormat.encode({ card, squares: squares.map((square) => ({ ...square, ...content })) });

    expect(cardFileFormat.decode(text).status).toBe('ok');
    expect(Buffer.byteLength(text)).toBeLessThan(cardFileFormat.maxByteCount);
});
