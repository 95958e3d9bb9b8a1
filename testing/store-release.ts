// Run once for each release: npx tsx testing/store-release.ts
import { VERSION } from "../server/src/paths";
import { sceneForEveryRoute } from "./every-route";
import { startPlatform, unlisted } from "./processes";
import { newFolder, removeFolder } from "./scratch";

const settings = { DATA_DIR: newFolder() };
const { servers, market } = await startPlatform(settings);
const { operator, seller, buyer, company, thread, id } = await sceneForEveryRoute(market);
await buyer.call("PUT /contracts/:id/securities-account", { id, broker: "Test Securities", number: "1234567890" });
await buyer.call("PUT /me/watches/:companyId", { companyId: company.id });
await (await buyer.connect()).say(thread.id, "안녕하세요");
await operator.call("POST /admin/companies/:id/disclosures", { id: company.id, title: "Results", body: "Revenue rose." });
for (const stage of ["thread", "awaiting_confirmation", "awaiting_settlement", "settled"])
    await market.trade(stage, { seller, buyer, company });
await operator.call("POST /admin/contracts/:id/fail", { id: (await market.trade("paid")).id, reason: "The issuer refused" });
await servers[0].stop();
console.log((await unlisted(["backup", `testing/releases/${VERSION}.backup`], settings)).output);
removeFolder(settings.DATA_DIR);
