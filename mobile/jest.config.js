import preset from "jest-expo/jest-preset.js";

// Two packages come only as ES modules, so they are compiled along with the preset's own packages.
const transformIgnorePatterns = preset.transformIgnorePatterns.map((pattern) =>
  pattern.replace("(?!(", "(?!(stemmer|@noble|"),
);

// The phone's native halves, under each platform's preset. The core's own tests run in plain Node.
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/native/*.test.js"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.js"],
  transformIgnorePatterns,
  modulePathIgnorePatterns: ["<rootDir>/dist"],
});

export default { projects: [project("android"), project("ios")], testTimeout: 120_000 };
