import { buildAll } from "./builds.js";
import { fail, install } from "./steps.js";

// During `npm install` and `npm ci` the packages are already in place.
if (!["install", "ci"].includes(process.env.npm_command)) await install().catch(fail);
await buildAll().catch(fail);
