import "./build.js";

process.argv.splice(2, Infinity, "sample");
await import("../bin/unlisted.js");
