import fc from "fast-check";
import { setTimeout } from "node:timers/promises";
import { PASSWORD, Person } from "../person";
import { newDatabase, query, startCluster } from "../postgres-cluster";
import { killAll, startPlatform, unlisted } from "../processes";
import { Trader } from "./trader";

const PAIRS_PER_OPERATOR = 25;
const STORED = {
    orders: "SELECT id FROM orders",
    proposals: "SELECT id FROM messages WHERE kind = 'proposal'",
    messages: "SELECT id FROM messages WHERE kind = 'text'",
    deposits: "SELECT contract_id AS id FROM deposits",
    settled: "SELECT id FROM contracts WHERE state = 'settled'",
};

async function tradeOnce({ seller, buyer, operator, terms }, acknowledged) {
    const order = await seller.write("POST /orders", terms);
    const thread = await buyer.write("POST /orders/:id/negotiations", { id: order.id, price: 19_000, quantity: 10 });
    const texts = await Promise.all([seller, buyer, seller, buyer].map(party => party.say(thread.id, "hello")));
    const counter = await seller.write("POST /negotiations/:id/proposals", { id: thread.id, price: 20_000, quantity: 10 });
    const { id } = await buyer.write("POST /proposals/:id/accept", { id: counter.id });
    await Promise.all([seller, buyer].map(party => party.write("POST /contracts/:id/confirm", { id })));
    for (const amount of [50_000, 150_000])
        await operator.write("POST /admin/contracts/:id/deposits", { id, amount, depositorName: "이서연" });
    await operator.write("POST /admin/contracts/:id/delivered", { id });
    const made = {
        orders: [order.id],
        proposals: [thread.lastProposalId, counter.id],
        messages: texts.map(text => text.id),
        deposits: [id, id],
        settled: [id],
    };
    for (const [kind, ids] of Object.entries(made)) acknowledged[kind].push(...ids);
}

async function findProblems(settings, servers, traders, acknowledged) {
    // A dead process takes a second or two to be noticed.
    do await setTimeout(3000);
    while (!traders.every(trader => trader.isSynced));
    const problems = (await Promise.all(traders.map(trader => trader.staleEntities())))
        .flat()
        .map(id => `A client has a stale copy of ${id}`);
    for (const [kind, select] of Object.entries(STORED)) {
        const stored = (await query(settings.DATABASE_URL, select)).map(row => row.id);
        if (stored.sort().join() !== acknowledged[kind].sort().join())
            problems.push(`${kind}: ${stored.length} stored, ${acknowledged[kind].length} acknowledged`);
    }
    const audit = await unlisted(["audit"], settings);
    const logged = servers.flatMap(server => server.child.output.match(/.*(deadlock|unexpected error).*/g) ?? []);
    return [...problems, ...logged, ...(audit.code === 0 ? [] : [audit.output])];
}

/** Pairs of investors trade through three processes while faults strike. Answers the counts, and whatever went wrong. */
export async function soak({ investors, seconds, faults: faultCount, seed }) {
    const dice = fc.sample(fc.nat(), { seed, numRuns: 9973, unbiased: true });
    let thrown = 0;
    const any = items => items[dice[thrown++ % dice.length] % items.length];
    const [cluster, stopping] = [await startCluster({ fsync: true }), new AbortController()];
    try {
        const settings = await newDatabase(cluster.url);
        const { servers, market } = await startPlatform(settings, 3);
        const client = person => new Trader(person, () => any(servers).url);
        const [pairs, companies] = [[], [await market.company(), await market.company(), await market.company()]];
        for (let operator; pairs.length < investors / 2;) {
            if (pairs.length % PAIRS_PER_OPERATOR === 0) {
                operator = client(new Person(market));
                await unlisted(["operator", "add", operator.person.email], settings, PASSWORD);
                await operator.person.signIn();
            }
            const { seller, buyer, company } = await market.trade("company", { company: any(companies), shares: 1_000_000 });
            pairs.push({ seller: client(seller), buyer: client(buyer), operator, terms: market.terms(company) });
        }
        const traders = pairs.flatMap(pair => [pair.seller, pair.buyer]);
        const some = people => people.filter(() => any([true, false, false]));
        const FAULTS = {
            "kill -9": (server = any(servers)) => server.stop("SIGKILL").then(() => server.start()),
            "lost replies": () =>
                some([...traders, ...new Set(pairs.map(pair => pair.operator))]).forEach(trader => (trader.repliesToLose += 3)),
            "PostgreSQL crash": () => cluster.crash().then(cluster.start),
            "cut sockets": () => some(traders).forEach(trader => trader.device?.socket.terminate()),
        };
        const [faults, acknowledged] = [{}, Object.fromEntries(Object.keys(STORED).map(kind => [kind, []]))];
        let isStorming = true;
        const storm = async (startedAt = Date.now()) => {
            for (let count = 1; count <= faultCount; count++) {
                await setTimeout(Math.max(startedAt + (count * seconds * 1000) / faultCount - Date.now(), 1000));
                const kind = Object.keys(FAULTS)[count % 4];
                await FAULTS[kind]();
                faults[kind] = (faults[kind] ?? 0) + 1;
            }
            // Trading outlasts the last resync, so that the views also depend on events.
            await setTimeout(4000);
            isStorming = false;
        };
        const keepTrading = async pair => {
            while (isStorming) await tradeOnce(pair, acknowledged).then(() => setTimeout(any([0, 10, 30]) * investors));
        };
        for (const trader of traders)
            trader.stayConnected(stopping.signal).catch(error => stopping.signal.aborted || Promise.reject(error));
        await Promise.all([storm(), ...pairs.map(keepTrading)]);
        const counts = Object.fromEntries(Object.entries(acknowledged).map(([kind, ids]) => [kind, ids.length]));
        return { ...counts, faults, problems: await findProblems(settings, servers, traders, acknowledged) };
    } finally {
        stopping.abort();
        killAll();
        await cluster.remove();
    }
}
