import { closeSync, fsyncSync, openSync, readdirSync, renameSync, statSync } from "node:fs";
import { dirname, join } from "node:path";

function sync(path: string): void {
    const isFolder = statSync(path).isDirectory();
    // Windows has no way to sync a folder.
    if (isFolder && process.platform === "win32") return;
    const descriptor = openSync(path, isFolder ? "r" : "r+");
    fsyncSync(descriptor);
    closeSync(descriptor);
}

/** Puts a finished file or folder in place, so that a crash or a power cut leaves all of it or none. */
export function renameDurably(from: string, to: string): void {
    const contents = statSync(from).isDirectory() ? readdirSync(from, { recursive: true, encoding: "utf8" }) : [];
    for (const entry of [...contents, ""]) sync(join(from, entry));
    renameSync(from, to);
    sync(dirname(to));
}
