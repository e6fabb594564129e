import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];
const MOBILE = "apps/mobile/src";

const NO_DEV = {
  regex: "(^|/)dev/|^@savana/preview",
  message: "The product works with dev/ deleted.",
};
const NO_PHONE_ADAPTERS = {
  regex:
    "device/phone|^react-native-track-player|^expo-(audio|file-system|haptics|keep-awake|notifications|secure-store|sharing)|async-storage|netinfo",
  message: "Reach the phone through the Device that the entry point hands in.",
};

function forbidImports(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns: [NO_DEV, ...patterns] }] },
  };
}

/** Imports point one way: screens, components and hooks, stores and services, Device, core. */
function above(...folders) {
  return {
    regex: `^(\\.\\./)+(${folders.join("|")})/`,
    message: "Imports point from screens down to core, never up.",
  };
}

const NOT_IN_HERMES = "Hermes lacks this: tests would pass and the phone would crash.";
const ITERATOR_HELPERS = "map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray";

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", ".local", "apps/mobile/{android,ios}"]),

  { files: ["{apps/mobile,apps/console,dev/preview}/**/*.{js,ts,tsx}"], extends: [expo] },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", varsIgnorePattern: "^_" },
      ],
      // The compiler checks these already, and far faster.
      "import/namespace": "off",
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["**/*.{js,cjs}"], rules: { "@typescript-eslint/no-require-imports": "off" } },

  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  { files: ["{apps,packages}/*/src/**/*.{ts,tsx}"], rules: { "no-console": "error" } },

  forbidImports(["{apps,packages}/**/*.{ts,tsx}"]),
  forbidImports(["packages/core/**/*.ts"], {
    regex: "^(?!\\.|zod$|dayjs)",
    message: "Core imports no framework.",
  }),
  forbidImports([`${MOBILE}/{navigation,screens}/**`], NO_PHONE_ADAPTERS),
  forbidImports([`${MOBILE}/components/**`], NO_PHONE_ADAPTERS, above("screens")),
  forbidImports([`${MOBILE}/hooks/**`], NO_PHONE_ADAPTERS, above("screens", "components")),
  forbidImports(
    [`${MOBILE}/{stores,services}/**`],
    NO_PHONE_ADAPTERS,
    above("navigation", "screens", "components", "hooks"),
  ),
  forbidImports(
    [`${MOBILE}/device/**`],
    above("navigation", "screens", "components", "hooks", "stores", "services", "widgets"),
  ),
  forbidImports(
    [`${MOBILE}/{widgets,constants}/**`],
    above("navigation", "screens", "components", "hooks", "stores", "services"),
  ),

  {
    files: [`${MOBILE}/**/*.{ts,tsx}`, "packages/core/src/**/*.ts"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { object: "Object", property: "groupBy" },
          { object: "Map", property: "groupBy" },
          { object: "Array", property: "fromAsync" },
          { object: "Iterator" },
          { object: "Intl", property: "Segmenter" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { object: "Intl", property: "PluralRules" },
        ].map((ban) => ({ ...ban, message: NOT_IN_HERMES })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message: NOT_IN_HERMES },
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text|Span/] > JSXExpressionContainer > Literal[value=' ']",
          message: "On a phone, even a space must be inside a Text.",
        },
        {
          selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])`,
          message: NOT_IN_HERMES,
        },
      ],
    },
  },
);
