import { soak } from "./soak";

const result = await soak({ investors: 200, seconds: 300, faults: 80, seed: Number(process.argv[2] ?? 1) });
console.log(result);
process.exit(result.problems.length > 0 ? 1 : 0);
