export function createFakeImageServices() {
    return {};
}
