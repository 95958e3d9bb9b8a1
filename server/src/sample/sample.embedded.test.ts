import { afterEach, expect, test } from "vitest";
import { killAll, ServerProcess, unlisted } from "../../../testing/processes";
import { scratchFolder } from "../../../testing/use-market";
import { ApiCaller } from "./api-caller";

afterEach(killAll);

test("the sample market is labelled, stocked, sound, and the same on a second start", async () => {
    const DATA_DIR = scratchFolder();
    const server = await new ServerProcess({ DATA_DIR }, ["sample"]).start();
    const [, password] = /buyer@example\.com +(\S+)/.exec((await server.stop()).output);
    const buyer = await new ApiCaller((await server.start()).url).enter("sign-in", "buyer@example.com", password);
    const priced = {
        lastPrice: expect.any(Number),
        prevClose: expect.any(Number),
        bestBid: expect.any(Number),
        bestAsk: expect.any(Number),
    };
    expect((await buyer.call("GET /companies")).items).toMatchObject(Array(12).fill(priced));
    expect(await buyer.call("GET /health")).toEqual({ status: "ok", sample: true });
    expect((await server.stop()).output).toContain(password);
    expect(await unlisted(["audit"], { DATA_DIR: `${DATA_DIR}/sample` })).toMatchObject({ code: 0 });
});
