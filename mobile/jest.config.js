const { dirname, join } = require("node:path");

const fileOf = (name, file) => join(dirname(require.resolve(`${name}/package.json`)), file);

const project = platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/tests/native-stand-ins.js"],
    // As in a real build, where what redraws depends on the React Compiler.
    transform: {
        "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: ["/node_modules/(?!(@?react-native|@?expo|@shopify|@gorhom|standard-navigation|uuid|pretendard))"],
    // Their Node builds, so that the app talks to a real server.
    moduleNameMapper: {
        "^axios$": fileOf("axios", "dist/node/axios.cjs"),
        "^ws$": join(__dirname, "../node_modules/ws/index.js"),
        "^@/(.*)": "<rootDir>/src/$1",
    },
});

module.exports = {
    projects: ["ios", "android"].map(project),
    globalSetup: "<rootDir>/tests/start-server.js",
    globalTeardown: "<rootDir>/tests/stop-server.js",
    testTimeout: 180_000,
};
