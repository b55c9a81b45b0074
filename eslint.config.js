const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

/** From the top down. A layer imports only the layers after it. */
const LAYERS = [
  "navigators",
  "screens",
  "hooks",
  "components",
  "contexts",
  "services",
  "i18n",
  "domain",
  "utils",
  "config",
  "types",
];
const FIRST_LAYER_WITHOUT_REACT = LAYERS.indexOf("services");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.bench.tsx"];

const ENTRY_ONLY_IMPORTS = {
  regex: "^@/adapters|(^|/)\\.\\./(widget|dev|tests)(/|$)",
  message: "Only entry points and tests import adapters/, widget/ or dev/.",
};
const REACT_IMPORTS = {
  regex: "^(react|expo|@expo|@react-native|@react-navigation|@tanstack)",
  allowTypeImports: true,
  message: "Services and the layers below them run without React, React Native or Expo.",
};
const SERVICE_IMPORTS = [
  { regex: "^@/services", allowTypeImports: true, message: "Components take data as props." },
  { regex: "^@/contexts$", importNames: ["useServices"], message: "Components take data as props." },
];

function createLayerConfig(layer, index) {
  const upperLayers = LAYERS.slice(0, index);
  const patterns = [
    ENTRY_ONLY_IMPORTS,
    index > 0 && {
      regex: `^(@/|(\\.\\./)+)(${upperLayers.join("|")})(/|$)`,
      message: `${layer} must not import ${upperLayers.join(", ")}.`,
    },
    index >= FIRST_LAYER_WITHOUT_REACT && REACT_IMPORTS,
    ...(layer === "components" ? SERVICE_IMPORTS : []),
  ].filter(Boolean);
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ["android", "ios", "build", "**/.expo", "screenshots"] },
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      // The type checker covers these, in a fraction of the time.
      "import/namespace": "off",
      "import/export": "off",
      "import/default": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-empty": "error",
      "no-nested-ternary": "error",
      "max-lines": ["error", 300],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "with-single-extends" }],
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "src/theme.ts", "src/adapters/systemClock.ts"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "__DEV__", "fetch", "XMLHttpRequest"],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Use the injected clock." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
          message: "Colours belong in src/theme.ts.",
        },
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: "Use the injected clock.",
        },
      ],
    },
  },
]);
