// The phone's native halves, under each platform's preset. The core's own tests run in plain Node.
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/native/*.test.js"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.js"],
  modulePathIgnorePatterns: ["<rootDir>/dist"],
});

export default { projects: [project("android"), project("ios")], testTimeout: 120_000 };
