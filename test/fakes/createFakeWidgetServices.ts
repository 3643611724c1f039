export function createFakeWidgetServices() {
    return {};
}
