import { expect, test } from "vitest";
import { soak } from "../../testing/soak/soak";

test("a short soak with every kind of fault loses and doubles nothing", { timeout: 240_000 }, async () => {
    const { problems, faults, settled, messages } = await soak({ investors: 12, seconds: 15, faults: 8, seed: 1 });
    expect(problems).toEqual([]);
    expect(Object.keys(faults)).toHaveLength(4);
    expect(Math.min(settled, messages)).toBeGreaterThan(5);
});
