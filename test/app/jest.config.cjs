const { availableParallelism } = require('node:os');
const path = require('node:path');

const rootDir = path.join(__dirname, '../..');

// Tests of code that differs between the systems are named *.platforms.test.tsx, and run under both.
const TESTS = { ios: '*.test.ts?(x)', android: '*.platforms.test.ts?(x)' };

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir,
    roots: ['<rootDir>/test/app', '<rootDir>/mobile'],
    testMatch: [`<rootDir>/test/app/**/${TESTS[platform]}`],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        transformer,
        {
          ...options,
          configFile: path.join(rootDir, 'mobile/babel.config.js'),
          plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
        },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@shopify/flash-list|@gorhom|@noble|standard-navigation|p-limit|yocto-queue))',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/mobile/$1',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // On a cold cache, a file's first test waits for Babel to read the whole app.
  testTimeout: 400_000,
  maxWorkers: Math.min(3, availableParallelism()),
};
