export function createFakeSyncServices() {
    return {};
}
