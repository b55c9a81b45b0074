const { availableParallelism } = require("node:os");

const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "@lucide",
  "d3-",
  "internmap",
  "uuid",
  "quick-lru",
  "iso-8859-15",
  "nanotar",
];

const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "\\.css$": "<rootDir>/tests/support/emptyModule.ts" },
  modulePathIgnorePatterns: ["<rootDir>/build/"],
  // A global lookup is slow in Jest's sandbox, and the loops over history call Math for every day.
  sandboxInjectedGlobals: ["Math"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`,
    "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
  ],
};

/** Domain, services and i18n run in plain Node, which also proves that they import no React Native. */
function createNodeProject(displayName, testMatch) {
  const babelOptions = {
    configFile: false,
    presets: ["@babel/preset-typescript"],
    plugins: ["@babel/plugin-transform-modules-commonjs"],
  };
  return {
    ...sharedConfig,
    displayName,
    testMatch,
    transform: { "\\.(m?js|ts)$": ["babel-jest", babelOptions] },
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupNode.ts"],
  };
}

function createNativeProject(platform, testMatch) {
  const preset = `jest-expo/${platform}`;
  // Like Metro, and unlike the preset, this keeps the modern syntax that Hermes supports.
  const transformer = [
    "babel-jest",
    { caller: { name: "metro", bundler: "metro", platform, engine: "hermes" } },
  ];
  return {
    ...sharedConfig,
    displayName: platform,
    preset,
    testMatch,
    transform: { "\\.[jt]sx?$": transformer, "\\.mjs$": transformer },
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupNative.ts"],
  };
}

const PROJECTS_BY_SUITE = {
  default: [
    createNodeProject("node", ["<rootDir>/**/*.test.ts", "!**/tests/contract/**"]),
    createNativeProject("ios", ["<rootDir>/**/*.test.tsx"]),
    createNativeProject("android", ["<rootDir>/**/*.test.tsx"]),
  ],
  contract: [createNodeProject("contract", ["<rootDir>/tests/contract/*.test.ts"])],
  bench: [createNativeProject("ios", ["<rootDir>/scripts/bench/*.bench.tsx"])],
};

// A zone west of UTC, so that code which reads the device's zone instead of the place's fails a test.
process.env.TZ = "America/New_York";

module.exports = {
  projects: PROJECTS_BY_SUITE[process.env.JEST_SUITE ?? "default"],
  // The default would leave a 2-core machine with one worker.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 180_000,
};
