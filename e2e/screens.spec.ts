import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./fixtures";

const LOOKS = {
    "dark-en-390": {},
    "light-ko-320": { preferences: { theme: "light", language: "ko" }, viewport: { width: 320, height: 700 } },
};

function findLayoutFaults() {
    const shown = [...document.querySelectorAll("body *")].filter(element =>
        element.checkVisibility({ visibilityProperty: true }),
    );
    const controls = shown.filter(element =>
        element.matches("button, input, textarea, [role=tab], [role=radio], [role=checkbox]"),
    );
    const small = controls.filter(element => element.offsetWidth < 44 || element.offsetHeight < 44);
    const texts = shown.filter(element => element.matches("[dir=auto]") && !element.closest("[role=radiogroup]"));
    const clipped = texts.filter(element => element.getBoundingClientRect().right > innerWidth - 10);
    return [...small, ...clipped].map(element => element.ariaLabel ?? element.textContent);
}

/** Saves a picture of the screen in test-results/screens, and checks its access and layout. */
async function inspect({ page }, name) {
    await expect(page.getByRole("heading").first()).toBeVisible();
    await page.waitForLoadState("networkidle");
    await expect(page.getByText(/^(Loading|불러오는 중)…$/).filter({ visible: true })).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    await page.screenshot({ path: `test-results/screens/${name}.png` });
    const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
    expect
        .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`),
            name,
        )
        .toEqual([]);
    expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
}

async function tour(phone, prefix, paths) {
    for (const [name, path] of Object.entries(paths)) {
        await phone.go(path);
        await inspect(phone, `${prefix}-${name}`);
    }
}

for (const [look, device] of Object.entries(LOOKS)) {
    test(`the investor's screens are accessible and fit: ${look}`, async ({ market, open }) => {
        const { seller, buyer, company, operator } = await market.trade("settled", { shares: 600_000, price: 19_800 });
        await market.trade("settled", { seller, buyer, company, price: 20_400 });
        await operator.call("POST /admin/companies/:id/disclosures", {
            id: company.id,
            title: "Series B closed",
            body: "Two funds took part.",
        });
        await seller.call("PUT /me/watches/:companyId", { companyId: company.id });
        const { id } = await market.trade("awaiting_confirmation", { seller, buyer, company });
        const { order, thread } = await market.trade("thread", { seller, buyer, company, quantity: 500_000, lot: 400_000 });
        await (await seller.connect()).say(thread.id, "The last trade was higher than that.");
        await (await buyer.connect()).say(thread.id, "국민은행 123456-04-123456 으로 직접 보내도 될까요?");
        await buyer.call("POST /negotiations/:id/proposals", { id: thread.id, price: 20_000, quantity: 500_000 });

        const phone = await open(seller, null, device);
        await tour(phone, `${look}/investor`, {
            ...{
                home: "/",
                market: "/market",
                orders: "/orders",
                talk: "/talk",
                my: "/my",
                history: "/history",
                settings: "/settings",
            },
            ...{ company: `/companies/${company.id}`, place: `/companies/${company.id}/order`, order: `/orders/${order.id}` },
            ...{ modify: `/orders/${order.id}/modify`, agreement: `/contracts/${id}/agreement`, thread: `/talk/${thread.id}` },
        });
        for (const [name, label] of Object.entries({
            sheet: /^(Counter|역제안)$/,
            accept: /^(Accept|수락)$/,
            menu: /^(More|더 보기)$/,
        })) {
            await phone.tap(label);
            await phone.button(/^(Close|닫기)$/).hover();
            await inspect(phone, `${look}/investor-thread-${name}`);
            await phone.page.keyboard.press("Escape");
        }
        await tour(await open(await market.newcomer(), null, device), `${look}/newcomer`, { home: "/", verify: "/verify" });
        await tour(await open(null, null, device), `${look}/newcomer`, { "sign-in": "/" });
    });

    test(`the operator's screens are accessible and fit: ${look}`, async ({ market, open }) => {
        const { operator, seller, buyer, company, thread, contract, id } = await market.trade("awaiting_settlement");
        await buyer.call("POST /contracts/:id/report-sent", { id });
        await buyer.call("POST /negotiations/:id/reports", { id: thread.id, reason: "The seller asks me to pay directly" });
        const large = await market.trade("awaiting_settlement", { seller, buyer, company, price: 18_000_000 });
        await operator.call("POST /admin/contracts/:id/deposits", {
            id: large.id,
            amount: 100_000_000,
            depositorName: "이서연",
        });
        await market.trade("settled", { seller, buyer, company });

        const phone = await open(operator, null, device);
        const paths = {
            companies: "companies",
            company: `companies/${company.id}`,
            investors: "investors",
            investor: `investors/${seller.id}`,
            more: "more",
        };
        Object.assign(paths, { holidays: "holidays", log: "log", transcript: `threads/${thread.id}`, statement: "statement" });
        for (const [name, path] of Object.entries(paths))
            await tour(phone, `${look}/operator`, { [name]: `/operator/${path}` });
        await phone.page
            .getByRole("textbox")
            .fill(
                `내용\t입금액\n이서연 ${contract.paymentRef}\t200,000원\n최다른 ${large.contract.paymentRef}\t5,000\n박지원\t7,000`,
            );
        await phone.tap(/^(Preview|미리 보기)$/);
        await phone.sees("₩7,000");
        await inspect(phone, `${look}/operator-statement-preview`);
        await phone.go("/operator");
        for (const lane of [0, 2, 3, 4]) {
            await phone.page.getByRole("radio").nth(lane).click();
            await inspect(phone, `${look}/operator-queue-${lane}`);
        }
        await phone.page.setViewportSize({ width: 1280, height: 800 });
        await inspect(phone, `${look}/wide-queue`);
    });

    for (const viewer of ["buyer", "seller", "operator"]) {
        test(`each state of a contract is accessible and fits for the ${viewer}: ${look}`, async ({ market, open }) => {
            const { operator, ...cast } = await market.trade("company");
            const phone = await open({ operator, ...cast }[viewer], null, device);
            const show = (name, { id }) =>
                tour(phone, `${look}/contract-${viewer}`, {
                    [name]: `${viewer === "operator" ? "/operator" : ""}/contracts/${id}`,
                });
            const at = stage => market.trade(stage, { ...cast, price: 12_345_000 });
            await show("1-confirm", await at("awaiting_confirmation"));
            const [unpaid, paid] = [await at("awaiting_settlement"), await at("paid")];
            await show("2-pay", unpaid);
            await show("3-payment-reported", await cast.buyer.call("POST /contracts/:id/report-sent", { id: unpaid.id }));
            await show("4-deliver", paid);
            await show("5-shares-reported", await cast.seller.call("POST /contracts/:id/report-sent", { id: paid.id }));
            await show("6-settled", await at("settled"));
            await show(
                "7-failed",
                await operator.call("POST /admin/contracts/:id/fail", {
                    id: paid.id,
                    reason: "The issuer refused the transfer",
                }),
            );
        });
    }
}
