import { PASSWORD } from "./person";

/** A paid contract with a report and a refund, and a valid input for any route that names part of it. */
export async function sceneForEveryRoute(market) {
    const scene = await market.trade("paid", { quantity: 20, lot: 10 });
    const { operator, seller, company, order, thread, id } = scene;
    await operator.call("POST /admin/contracts/:id/deposits", { id, amount: 1, depositorName: "이서연" });
    const ids = {
        companies: company.id,
        orders: order.id,
        negotiations: thread.id,
        proposals: thread.lastProposalId,
        contracts: id,
        investors: (await market.applicant()).id,
        reports: (await seller.call("POST /negotiations/:id/reports", { id: thread.id, reason: "A problem" })).id,
        deposits: (await operator.list("GET /admin/contracts/:id/deposits", { id }))[0].id,
        disbursements: (await operator.list("GET /admin/disbursements", { contractId: id }))[0].id,
    };
    const values = {
        ...market.terms(company, { side: "buy" }),
        ...{ name: "Name", sector: "Sector", founded: 2020, employees: 1, shareClass: "Common", parValue: 100, tickSize: 100 },
        ...{
            email: "someone@example.com",
            password: PASSWORD,
            refreshToken: "none",
            currentPassword: "wrong",
            newPassword: PASSWORD,
        },
        ...{
            legalName: "Name",
            birthDate: "1990-03-01",
            bankName: "Bank",
            bankAccount: "1234567890",
            broker: "Broker",
            number: "1234567890",
        },
        ...{
            title: "Title",
            body: "Body",
            reason: "Reason",
            text: "Name\t1000",
            rows: [],
            token: "ExponentPushToken[test]",
            date: "2027-12-30",
        },
        ...{ version: 1, seq: 1, amount: 1, depositorName: "Name", businessDays: 1, expectedQuantity: 0 },
    };
    return { ...scene, inputFor: name => ({ ...values, id: ids[/(\w+)\/:id/.exec(name)?.[1]] }) };
}
