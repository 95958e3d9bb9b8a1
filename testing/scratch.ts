import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

export const newFolder = (parent = tmpdir()) => mkdtempSync(join(parent, "unlisted-"));
export const removeFolder = folder => rmSync(folder, { recursive: true, force: true });

export async function freePort() {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    const { port } = server.address();
    await once(server.close(), "close");
    return port;
}
