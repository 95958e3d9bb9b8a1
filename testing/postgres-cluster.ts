import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync, realpathSync } from "node:fs";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import pg from "pg";
import { initdb } from "../scripts/programs.js";
import { freePort, newFolder, removeFolder } from "./scratch";

const NOBODY = 65534;

export const postgresProgram = name => join(dirname(realpathSync(initdb)), name);

/** A throwaway PostgreSQL on loopback, so that tests may restart it and never touch anyone's real one. */
export async function startCluster({ fsync = false } = {}) {
    if (!initdb) throw new Error("This needs PostgreSQL 15 or later installed; initdb was not found");
    const [folder, port] = [newFolder(), await freePort()];
    // PostgreSQL refuses to run as root.
    const owner = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
    if (owner.uid) chownSync(folder, NOBODY, NOBODY);
    const run = (name, ...args) =>
        promisify(execFile)(postgresProgram(name), ["-D", "data", ...args], { cwd: folder, ...owner });
    const settings = `-p ${port} -h 127.0.0.1 -k '' -c fsync=${fsync} -c max_connections=300 -c shared_buffers=${fsync ? "1GB" : "128MB"}`;
    const start = () => run("pg_ctl", "-l", "log", "-o", settings, "start");
    const crash = () => run("pg_ctl", "-m", "immediate", "stop");
    await run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--locale=C", "--no-sync");
    await start();
    return {
        url: `postgres://postgres@127.0.0.1:${port}`,
        start,
        crash,
        remove: () => crash().finally(() => removeFolder(folder)),
    };
}

export async function query(url, text, values) {
    const client = new pg.Client(url);
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
}

/** The settings for a new, empty database in a cluster. */
export async function newDatabase(clusterUrl) {
    const name = `t${randomUUID().replaceAll("-", "")}`;
    await query(`${clusterUrl}/postgres`, `CREATE DATABASE ${name}`);
    return { DATABASE_URL: `${clusterUrl}/${name}`, SECRET_KEY: "a key for tests, of 32 characters or more" };
}
