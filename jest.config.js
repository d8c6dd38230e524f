const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/.cache'],
};

const unit = {
  ...shared,
  displayName: 'unit',
  testEnvironment: '<rootDir>/test/support/zoned-environment.js',
  testMatch: ['<rootDir>/{lib,constants,dev,test/unit}/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/server/'],
  setupFiles: ['<rootDir>/test/support/seed-properties.ts'],
  // These files hold no React, so stripping their types is enough and far quicker than Expo's preset.
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-modules-commonjs',
          './test/support/import-by-require.js',
        ],
      },
    ],
  },
};

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    // Expo's modules import packages that npm may nest under expo. Metro looks there too.
    modulePaths: ['<rootDir>/node_modules/expo/node_modules'],
    testMatch: ['<rootDir>/{device,test/phone}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/set-up.ts'],
    setupFiles: ['<rootDir>/test/support/seed-properties.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/phone/no-styles.js',
      ...shared.moduleNameMapper,
    },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { ...babelOptions, plugins: ['./test/support/import-by-require.js'] },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|nativewind|sonner-native|standard-navigation))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = { projects: [unit, phone('ios'), phone('android')], testTimeout: 120_000 };
