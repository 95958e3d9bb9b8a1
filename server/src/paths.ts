import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

// This file and the bundle are both one folder below server/, so one set of paths serves both.
const inServer = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inServer("migrations");
export const WEB_APP_DIR = inServer("dist/web");
export const FONTS_DIR = inServer("dist/fonts");
export const VERSION = (JSON.parse(readFileSync(inServer("../package.json"), "utf8")) as { version: string }).version;
