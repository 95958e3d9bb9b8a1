import { join } from "node:path";
import { openEmbedded } from "../server/src/database/embedded";
import { newFolder, removeFolder } from "./scratch";

/** Initialising takes seconds, so it is done once and copied. */
export default async function setup(project) {
    const scratch = newFolder();
    await (await openEmbedded(join(scratch, "template"))).close();
    project.provide("scratch", scratch);
    return () => removeFolder(scratch);
}
