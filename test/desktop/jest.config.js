const { projects } = require('../../jest.config');

const { displayName, testMatch, ...appOptions } = projects.find((project) => project.displayName === 'app');

/** Uses the app project's options, because the sync tests render the phone's App. */
module.exports = {
    ...appOptions,
    rootDir: '../..',
    testMatch: ['<rootDir>/test/desktop/*.test.ts'],
    testTimeout: 180000,
};
