export function createFakeBackupServices() {
    return {};
}
