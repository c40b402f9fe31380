const iosPreset = require('jest-expo/ios/jest-preset');

const [, ...otherIgnorePatterns] = iosPreset.transformIgnorePatterns;
const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'fast-check',
  'pure-rand',
];

/** Returns one Jest project for iOS and one for Android, each with `options`. */
module.exports = function createPlatformProjects(options) {
  return ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      ...otherIgnorePatterns,
    ],
    ...options,
  }));
};
