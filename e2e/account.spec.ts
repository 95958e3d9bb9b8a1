import { DAY_MS } from "@unlisted/common";
import { PASSWORD } from "../testing/person";
import { expect, test } from "./fixtures";

test("a newcomer signs up, is rejected, resubmits, and sells without signing in again", async ({ market, open }) => {
    const [phone, desk] = [await open(null, "/"), await open(market.operator, "/")];
    await phone.choose("Sign up");
    await phone.fill({ Email: "Newcomer@Example.com", Password: PASSWORD });
    await phone.tap("Sign up");
    await phone.fill({
        "Legal name": "정새봄",
        "Date of birth": "1990.3.1",
        Bank: "Test Bank",
        "Account number": "110-234-567890",
    });
    await phone.tap("Back", "Keep editing", "Submit for verification");
    await phone.sees("An operator is checking your details");

    await desk.tab("Companies");
    await desk.tap("Register a company");
    await desk.fill({
        Name: "새봄테크",
        Sector: "Software",
        Founded: "2020",
        Employees: "12명",
        "Share class": "Common",
        "Par value": "500원",
        "Tick size": "50",
    });
    await desk.tap("Close", "Keep editing");
    await desk.confirm("Save");
    await expect(desk.role("tab", /^Investors \d+ waiting$/)).toBeVisible();
    await desk.tab("Investors");
    await desk.row("정새봄");
    await desk.tap("Reject");
    await desk.fill({ Reason: "The account is someone else's" });
    await desk.confirm("Reject");
    await phone.sees("The account is someone else's");
    await phone.tap("Enter your details");
    await phone.fill({ "Account number": "110234562222" });
    await phone.tap("Submit for verification", "Correct your details");
    await phone.fill({ "Account number": "110234561111" });
    await phone.tap("Submit for verification");
    await desk.sees("********1111");
    await desk.tap("Verify");
    await desk.confirm("Verify");
    await desk.tap("Set a holding");
    await desk.fill({ Company: "ㅅㅂㅌㅋ" });
    await desk.tap("새봄테크");
    await desk.fill({ Shares: "1,000주" });
    await desk.confirm("Save");

    await phone.tab("My");
    await phone.row("1,000 shares");
    await phone.tap("Add to watchlist", "Place Order");
    await phone.choose("Sell");
    await phone.fill({ "Price per share": "5,050", Shares: "100" });
    await phone.tap("7 days", "Place Order");
    await phone.sees("100 left at ₩5,050");
    await desk.go("/operator/log");
    await desk.sees("Set a holding · 정새봄 · 새봄테크", "Shares: 1,000");
});

test("the tail of an order can trade, and the book then leads back to that thread", async ({ market, open }) => {
    const { seller, buyer, company } = await market.trade("awaiting_confirmation", { quantity: 100, minLot: 30, lot: 80 });
    const phone = await open(buyer, `/companies/${company.id}`);
    await phone.tap("Propose");
    await phone.confirm("Send proposal");
    await phone.sees("You offer to buy", "20 × ₩20,000");
    await phone.tap("Back", "Talk");
    await phone.sees("You offer to buy");
    await (await open(seller, "/")).sees("100 × ₩20,000 · Remaining 20");
});

test("when the reply to a write is lost, Retry gives the first result", async ({ market, open }) => {
    const { buyer, company } = await market.trade("company");
    const phone = await open(buyer, `/companies/${company.id}/order`);
    await phone.page.route(`${market.url}/orders`, route => route.fetch().then(() => route.abort()), { times: 1 });
    await phone.fill({ "Price per share": "100", Shares: "5" });
    await phone.tap("Place Order", "Retry");
    await phone.sees("5 left at ₩100");
    expect(await buyer.list("GET /orders")).toHaveLength(1);
});

test("Back asks before it discards a typed order, and only then", async ({ market, open }) => {
    const { buyer, company } = await market.trade("company");
    const phone = await open(buyer, `/companies/${company.id}`);
    await phone.tap("Place Order", "Back", "Place Order");
    await phone.fill({ Shares: "5" });
    await phone.tap("Back");
    await phone.confirm("Keep editing");
    await expect(phone.field("Shares")).toHaveValue("5");
    await phone.tap("Back");
    await phone.confirm("Discard");
    await phone.sees("For sale");
    await phone.tap("Place Order");
    await phone.fill({ Shares: "5" });
    await phone.page.goBack();
    await phone.sees("For sale");
});

test("an order's owner is told when it expires", async ({ market, open }) => {
    const phone = await open((await market.trade("order", { expiresAt: market.day(1) })).seller, "/");
    await phone.sees(/^Open$/);
    market.offset += 2 * DAY_MS;
    await phone.sees("Expired");
});

test("signing out offline leaves nothing for the next person, and ends the sign-in once online", async ({
    market,
    openThread,
}) => {
    const { buyer, buyers, company } = await openThread();
    const { accessToken } = await buyers.page.evaluate(() => JSON.parse(sessionStorage.tokens));
    await buyers.fill({ Message: "a private draft" });
    await buyers.tap("Back");
    await buyers.page.context().setOffline(true);
    await buyers.tab("My");
    await buyers.tap("Sign out");
    await buyers.confirm("Sign out");
    await buyers.page.context().setOffline(false);
    await buyers.signIn(await market.investor());
    await buyers.sees("No negotiations yet");
    const stored = await buyers.page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));
    for (const trace of ["a private draft", company.name, buyer.id]) expect(stored).not.toContain(trace);
    await expect
        .poll(() => buyer.send("GET /me", {}, { authorization: `Bearer ${accessToken}` }).catch(error => error.problem.status))
        .toBe(401);
});

test("a link opened while signed out leads to sign-in, and then to that screen", async ({ market, open }) => {
    const { buyer, id } = await market.trade("awaiting_confirmation");
    const phone = await open(null, `/contracts/${id}`);
    await phone.signIn({ email: buyer.email, password: "wrong" });
    await phone.sees("The email or the password is wrong");
    await phone.signIn(buyer);
    await phone.sees("Your turn: confirm");
    await phone.tap("Agreement");
    await phone.sees("Share Transfer Agreement");
    await phone.page.goBack();
    await phone.sees("Your turn: confirm");
    await phone.tap("Back");
    await phone.sees("Recent orders");
});

test("a server fault while refreshing signs nobody out, and Home and Talk paint before any reply", async ({ market, open }) => {
    const { buyer, company } = await market.trade("thread");
    const phone = await open(buyer, "/talk");
    await phone.sees(company.name);
    await phone.page.route("**/auth/refresh", route => route.fulfill({ status: 503 }), { times: 2 });
    await Promise.all([
        phone.page.waitForResponse(response => response.url().endsWith("/auth/refresh") && response.ok()),
        market.pass(DAY_MS),
    ]);
    await phone.page.waitForResponse("**/me/home");
    await phone.page.route(
        url => !url.pathname.startsWith("/app"),
        () => undefined,
    );
    for (const path of ["/", "/talk"]) {
        await phone.go(path);
        await phone.sees(company.name);
    }
});

test("Home needs one request, and Skia is not loaded without a chart", async ({ market, open }) => {
    const { seller, company } = await market.trade("settled");
    await seller.call("PUT /me/watches/:companyId", { companyId: company.id });
    const [phone, asked] = [await open(seller), []];
    phone.page.on("request", request => asked.push(request.url()));
    await phone.page.route(
        url => !/^\/(app|me\/home)/.test(url.pathname),
        () => undefined,
    );
    await phone.go("/");
    await phone.sees("Filled", "The trade is settled", /^₩20,000$/);
    expect(asked.filter(url => /canvaskit|PriceLine/.test(url))).toEqual([]);
});

test("language, theme and notification settings take effect", async ({ market, open }) => {
    const investor = await market.investor();
    const phone = await open(investor, "/settings");
    await phone.role("checkbox", "Messages").click();
    await phone.choose("Light");
    await phone.choose("한국어");
    await expect(phone.role("heading", "설정")).toHaveCSS("color", "rgb(3, 3, 3)");
    await phone.choose("시스템");
    await phone.page.emulateMedia({ colorScheme: "dark" });
    await expect(phone.role("heading", "설정")).toHaveCSS("color", "rgb(255, 255, 255)");
    await expect.poll(() => investor.call("GET /me")).toMatchObject({ language: "ko", mutedTopics: ["messages"] });
});
