import { readFileSync } from 'node:fs';

import { decodeBackup, encodeBackup } from './backupFormat';

const fixture = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const { backup } = decodeBackup(fixture);
const text = encodeBackup(backup);

function editJson(edit) {
    const value = JSON.parse(text);
    edit(value);
    return JSON.stringify(value);
}

const editCard = (fields) => editJson(({ documents }) => Object.assign(documents[0].card, fields));

it('opens a backup of version 1', () => {
    expect(backup.documents[0].card.title).toBe('Café year');
    expect([...backup.photos[0].bytes]).toEqual([255, 216, 255, 217]);
});

it.each([
    ['a UTF-8 byte order mark', Buffer.from(`\uFEFF${text}`)],
    ['indentation and CRLF', Buffer.from(JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n'))],
    ['a Windows code page', Buffer.from(text, 'latin1')],
    ['UTF-16 LE', Buffer.from(`\uFEFF${text}\r\n`, 'utf16le')],
    ['UTF-16 BE', Buffer.from(`\uFEFF${text}\r\n`, 'utf16le').swap16()],
])('reads a backup saved again with %s', (_, bytes) => {
    expect(decodeBackup(bytes.toString('utf8'))).toEqual({ status: 'ok', backup });
});

it('reads a photo of several megabytes', () => {
    const photos = [{ ...backup.photos[0], bytes: new Uint8Array(6_000_000) }];
    expect(decodeBackup(encodeBackup({ ...backup, photos })).backup.photos[0].bytes.length).toBe(6_000_000);
});

it.each([
    ['an empty file', ' \n', 'emptyFile'],
    ['plain text', '- Run\n- Swim', 'wrongFile'],
    ['the JSON of another app', '{"version":99,"habits":[]}', 'wrongFile'],
    ['format version 99', editJson((value) => Object.assign(value, { version: 99, documents: 0 })), 'newerVersion'],
    ['a truncated backup', text.slice(0, 500), 'damaged'],
    ['a missing square', editJson(({ documents }) => documents[0].squares.pop()), 'damaged'],
    ['a card whose next edit would overflow its timestamp', editCard({ updatedAt: 253_402_300_799_999 }), 'damaged'],
    ['a card that leaves no `order` for a new card', editCard({ order: Number.MIN_SAFE_INTEGER }), 'damaged'],
    ['a repeated card', editJson(({ documents }) => documents.push(documents[0])), 'damaged'],
    ['a photo that is not base64', editJson(({ photos }) => (photos[0].base64 = 'a b!')), 'damaged'],
    ['a photo name with a path', editJson(({ photos }) => (photos[0].fileName = '../photo.jpg')), 'damaged'],
])('names the problem of %s', (_, fileText, expectedStatus) => {
    expect(decodeBackup(fileText)).toEqual({ status: expectedStatus });
});
