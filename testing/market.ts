import { seoulDay, shiftDay, toInstant } from "@unlisted/common";
import { PASSWORD, Person } from "./person";

export const SETTLEMENT_ACCOUNT = "Test Bank 100-200-300400 Unlisted";
export const TEST_SETTINGS = { HOST: "127.0.0.1", PORT: "0", SETTLEMENT_ACCOUNT, TRUST_PROXY: "loopback" };
export const OPERATOR_EMAIL = "operator@example.com";

const STAGES = ["company", "order", "thread", "awaiting_confirmation", "awaiting_settlement", "paid", "settled"];

/** Sets up people, companies and trades on a running server, through its API alone. */
export class Market {
    companies = 0;

    constructor(url) {
        this.url = url;
    }

    clock() {
        return Date.now();
    }

    /** Called before each request. */
    tick() {}

    day(daysAhead = 0) {
        return shiftDay(seoulDay(toInstant(this.clock())), daysAhead);
    }

    async open() {
        this.operator = await new Person(this, OPERATOR_EMAIL).signIn();
        return this;
    }

    newcomer() {
        const person = new Person(this);
        return person.enter("sign-up", person.email, PASSWORD);
    }

    async applicant(legalName = "박지원") {
        const person = await this.newcomer();
        await person.call("POST /me/verification", {
            legalName,
            birthDate: "1990-03-01",
            bankName: "Test Bank",
            bankAccount: "110-234-567890",
        });
        return person;
    }

    async investor(legalName) {
        const person = await this.applicant(legalName);
        await this.operator.call("POST /admin/investors/:id/verify", { id: person.id });
        return person;
    }

    company(profile) {
        const usual = { sector: "Robotics", founded: 2019, employees: 40, shareClass: "Common", parValue: 500, tickSize: 100 };
        return this.operator.call("POST /admin/companies", { name: `Test Robotics ${++this.companies}`, ...usual, ...profile });
    }

    give(person, company, quantity) {
        return this.operator.call("PUT /admin/investors/:id/holdings/:companyId", {
            id: person.id,
            companyId: company.id,
            quantity,
            expectedQuantity: 0,
        });
    }

    terms(company, terms) {
        return {
            companyId: company.id,
            side: "sell",
            quantity: 10,
            price: 20_000,
            minLot: 1,
            expiresAt: this.day(30),
            ...terms,
        };
    }

    /** Takes a seller with 100 shares and a buyer as far as `stage`. Anything in `given` is used in place of a new one. */
    async trade(stage, { shares = 100, lot, company, seller, buyer, ...terms } = {}) {
        const reaches = step => STAGES.indexOf(stage) >= STAGES.indexOf(step);
        const isStocked = company && seller;
        const scene = {
            operator: this.operator,
            company: company ?? (await this.company()),
            seller: seller ?? (await this.investor("김민수")),
            buyer: buyer ?? (await this.investor("이서연")),
        };
        if (!isStocked) await this.give(scene.seller, scene.company, shares);
        const [owner, initiator] = terms.side === "buy" ? [scene.buyer, scene.seller] : [scene.seller, scene.buyer];
        if (reaches("order")) scene.order = await owner.call("POST /orders", this.terms(scene.company, terms));
        if (reaches("thread")) scene.thread = await initiator.propose(scene.order, lot);
        if (reaches("awaiting_confirmation")) scene.contract = await owner.accept(scene.thread);
        const id = scene.contract?.id;
        if (reaches("awaiting_settlement"))
            for (const party of [owner, initiator]) scene.contract = await party.call("POST /contracts/:id/confirm", { id });
        if (reaches("paid")) scene.contract = await this.operator.call("POST /admin/contracts/:id/paid", { id });
        if (reaches("settled")) scene.contract = await this.operator.call("POST /admin/contracts/:id/delivered", { id });
        return { ...scene, id };
    }
}
