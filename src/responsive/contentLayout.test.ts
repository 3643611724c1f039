import { getContentLayout } from './contentLayout';

it.each([
    ['a small phone', 320, 568, { contentWidth: 288, isCompact: true, isTablet: false }],
    ['a phone', 393, 852, { contentWidth: 361, isCompact: false, isTablet: false }],
    ['a tablet in portrait', 820, 1180, { contentWidth: 723, isCompact: false, isTablet: true }],
    ['a tablet in landscape', 1180, 820, { contentWidth: 588, isCompact: false, isTablet: true }],
    ['a narrow split view', 375, 1180, { contentWidth: 343, isCompact: false, isTablet: false }],
])('lays out %s', (_title, width, height, expectedLayout) => {
    expect(getContentLayout(width, height)).toMatchObject(expectedLayout);
});
