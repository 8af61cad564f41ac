/** Packages that ship untranspiled code. */
const TRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "lucide-react-native",
  "uuid",
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,test}/**/*.test.{ts,tsx}"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: [createProject("android"), createProject("ios")],
  // The first test of a file transforms and loads the whole app.
  testTimeout: 120_000,
};
