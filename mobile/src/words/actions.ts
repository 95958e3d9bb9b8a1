import { formatCount, type AuditEntry, type Language, type WriteRoute } from "@unlisted/common";
import { generalWords } from "./general";
import { marketWords } from "./market";
import { operatorWords } from "./operator";
import { statementWords } from "./statement";

/** An entry in the operators' log, named as the button that made it. */
export function wordAction(route: string, language: Language): string {
    const words = operatorWords[language];
    const [{ company }, { order }] = [generalWords[language], marketWords[language]];
    const names: Record<string, string> = {
        "POST /admin/companies": words.newCompany,
        "PATCH /admin/companies/:id": `${company}: ${words.editCompany}`,
        "POST /admin/companies/:id/disclosures": words.addDisclosure,
        "POST /admin/companies/:id/suspend": `${company}: ${words.toggles.suspend}`,
        "POST /admin/companies/:id/resume": `${company}: ${words.toggles.resume}`,
        "POST /admin/orders/:id/suspend": `${order}: ${words.toggles.suspend}`,
        "POST /admin/orders/:id/resume": `${order}: ${words.toggles.resume}`,
        "POST /admin/investors/:id/verify": words.verify,
        "POST /admin/investors/:id/reject": words.reject,
        "PUT /admin/investors/:id/holdings/:companyId": words.setHolding,
        "POST /admin/investors/:id/reveal-account": words.reveal,
        "PUT /admin/holidays/:date": words.addHoliday,
        "DELETE /admin/holidays/:date": `${words.holidays}: ${words.remove}`,
        "POST /admin/contracts/:id/paid": words.steps.paid,
        "POST /admin/contracts/:id/deposits": words.steps.deposits,
        "POST /admin/contracts/:id/delivered": words.steps.delivered,
        "POST /admin/contracts/:id/fail": words.steps.fail,
        "POST /admin/contracts/:id/reject-report": words.steps["reject-report"],
        "POST /admin/contracts/:id/extend": words.steps.extend,
        "POST /admin/deposits/:id/reverse": words.reverse,
        "POST /admin/disbursements/:id/take": words.take,
        "POST /admin/disbursements/:id/sent": words.markSent,
        "POST /admin/statements/preview": statementWords[language].preview,
        "POST /admin/statements": statementWords[language].title,
        "POST /admin/reports/:id/resolve": words.resolve,
        "POST /admin/negotiations/:id/transcript": words.readThread,
    } satisfies Record<WriteRoute & `${string} /admin/${string}`, string>;
    return names[route] ?? route;
}

/** What the operator entered, under the labels of its form. Ids and checks against stale screens are left out. */
export function wordInput(input: AuditEntry["input"], language: Language): string[] {
    const { name, title, body, amount, depositor, businessDays, date, takeOver, recordedBefore } = operatorWords[language];
    const { sector, founded, employees, shareClass, parValue, tickSize } = marketWords[language];
    const { quantity, reason } = generalWords[language];
    const labels = {
        ...{ date, name, sector, founded, employees, shareClass, parValue, tickSize, title, body },
        ...{
            expectedQuantity: recordedBefore,
            quantity,
            amount,
            depositorName: depositor,
            businessDays,
            takeOverFrom: takeOver,
            reason,
        },
    };
    return Object.entries(labels).flatMap(([field, label]) => {
        const value = input[field];
        if (value === undefined || value === null) return [];
        return `${label}: ${typeof value === "number" && field !== "founded" ? formatCount(value) : String(value)}`;
    });
}
