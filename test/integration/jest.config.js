const { transform, transformIgnorePatterns } = require('../../server/jest.config');

module.exports = {
    displayName: 'integration',
    rootDir: '../..',
    testMatch: ['<rootDir>/test/integration/*.test.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform,
    transformIgnorePatterns,
};
