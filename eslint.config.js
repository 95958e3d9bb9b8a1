import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const zones = [
    { target: "./mobile", from: "./server" },
    { target: "./server", from: "./mobile" },
    { target: "./common", from: ["./server", "./mobile"] },
];

export default defineConfig(
    globalIgnores(["server/dist", ".cache", "data", "test-results", "mobile/{.expo,android,ios}"]),
    js.configs.recommended,
    typescript.configs.recommended,
    {
        languageOptions: { globals: globals.node },
        plugins: { "import-x": importX },
        settings: {
            "import-x/extensions": [".ts", ".tsx", ".js"],
            "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
            "import-x/resolver-next": [createTypeScriptImportResolver({ project: "mobile/tsconfig.json" })],
        },
        rules: {
            eqeqeq: "error",
            "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
            "import-x/no-cycle": ["error", { ignoreExternal: true }],
            "import-x/no-restricted-paths": ["error", { zones }],
        },
    },
    {
        files: ["{common,server,mobile}/src/**"],
        ignores: ["**/*.test.*"],
        rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
    },
    {
        files: ["mobile/**/*.{js,ts,tsx}"],
        extends: [reactHooks.configs.flat.recommended],
        languageOptions: { globals: globals.jest },
        // Metro takes fonts, and Jest takes mocks, through require.
        rules: { "@typescript-eslint/no-require-imports": "off" },
    },
);
