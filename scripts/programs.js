import { existsSync, readdirSync } from "node:fs";
import { delimiter, join } from "node:path";

const DEBIAN_POSTGRES = "/usr/lib/postgresql";

function find(names, otherFolders = []) {
    const folders = [...process.env.PATH.split(delimiter), ...otherFolders];
    return folders.flatMap(folder => names.map(name => join(folder, name))).find(existsSync);
}

export const chromium = find(
    ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome", "Google Chrome"],
    ["/Applications/Google Chrome.app/Contents/MacOS"],
);

const debianVersions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).sort((a, b) => b - a) : [];
export const initdb = find(
    ["initdb"],
    debianVersions.map(version => join(DEBIAN_POSTGRES, version, "bin")),
);
