import { copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, join } from "node:path";
import { gzipSync } from "node:zlib";
import { run, unlessUnchanged } from "./steps.js";

const SHARED = ["package.json", "common/src", "scripts/builds.js"];
const APP = [
    "src",
    "assets",
    "public",
    "index.ts",
    "app.json",
    "app.config.js",
    "metro.config.js",
    "babel.config.js",
    "package.json",
].map(path => `mobile/${path}`);
const PDF_FONTS = [
    "pretendard/dist/public/static/Pretendard-Regular.otf",
    "pretendard/dist/public/static/Pretendard-SemiBold.otf",
    "pretendard/dist/LICENSE.txt",
    "@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf",
    "@expo-google-fonts/noto-sans-kr/LICENSE_FONT",
];
const { resolve } = createRequire(new URL("../mobile/package.json", import.meta.url));

export function buildServer() {
    return unlessUnchanged(
        "Building the server",
        { inputs: [...SHARED, "server/src"], stamp: "server/dist/.built" },
        async () => {
            rmSync("server/dist/fonts", { recursive: true, force: true });
            mkdirSync("server/dist/fonts", { recursive: true });
            for (const file of readdirSync("server/dist")) if (file.endsWith(".js")) rmSync(join("server/dist", file));
            for (const file of PDF_FONTS) copyFileSync(resolve(file), `server/dist/fonts/${basename(file)}`);
            const { build } = await import("esbuild");
            const external = Object.keys(JSON.parse(readFileSync("package.json", "utf8")).dependencies);
            await build({
                entryPoints: ["server/src/main.ts"],
                outdir: "server/dist",
                bundle: true,
                splitting: true,
                format: "esm",
                platform: "node",
                target: "node20",
                external,
            });
        },
    );
}

export function buildWebApp() {
    const folder = "server/dist/web";
    return unlessUnchanged("Building the web app", { inputs: [...SHARED, ...APP], stamp: `${folder}/.built` }, async () => {
        await run(`expo export --platform web --output-dir ../${folder}`, {
            cwd: "mobile",
            env: { NODE_ENV: "production", WEB_BASE_PATH: "/app" },
        });
        copyFileSync(resolve("canvaskit-wasm/bin/full/canvaskit.wasm"), join(folder, "canvaskit.wasm"));
        for (const file of readdirSync(folder, { recursive: true }).filter(file => /\.(js|css|wasm|ttf)$/.test(file))) {
            writeFileSync(join(folder, `${file}.gz`), gzipSync(readFileSync(join(folder, file)), { level: 9 }));
        }
    });
}

export const buildAll = () => Promise.all([buildServer(), buildWebApp()]);
