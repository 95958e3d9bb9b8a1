import {
    otherParty,
    refuse,
    SETTLEMENT_BUSINESS_DAYS,
    type ContractEvent,
    type Instant,
    type Party,
    type SecuritiesAccount,
} from "@unlisted/common";
import { changeUser } from "../accounts/users";
import { byRevision, readPage } from "../database/paging";
import type { Deal } from "../desk/desk";
import type { Handlers, SignedCommand } from "../http/handlers";
import { found } from "../http/problems";
import { acceptProposal } from "./accept-proposal";
import { readAgreement } from "./agreements";
import { findOwnContract, listOwnContracts, listQueue } from "./contract-queries";
import { contractView, type ContractRow } from "./contract-rows";
import { businessDeadline, enforceRunning, partyStep, recordStep } from "./steps";

function confirm(command: SignedCommand, deal: Deal, { party, agreementHash }: { party: Party; agreementHash?: string }): void {
    const { contract } = deal;
    if (contract[`${party}ConfirmedAt`] && contract.state !== "failed") return;
    enforceRunning(command, contract);
    if ((agreementHash ?? contract.agreementHash) !== contract.agreementHash) {
        throw refuse(
            409,
            "other_agreement",
            "This is not the text of this contract. Read it again",
            "이 계약의 계약서가 아닙니다. 다시 확인해 주세요",
        );
    }
    recordStep(
        command,
        deal,
        "contract_confirmed",
        { [`${party}ConfirmedAt`]: command.now, [`${party}ConfirmedHash`]: contract.agreementHash },
        { party },
    );
    if (!contract[`${otherParty(party)}ConfirmedAt`]) return;
    const deadline = businessDeadline(deal, command.now, SETTLEMENT_BUSINESS_DAYS);
    recordStep(command, deal, "contract_concluded", { state: "awaiting_settlement", deadline }, { deadline });
}

function setSecuritiesAccount(
    command: SignedCommand,
    deal: Deal,
    { party, broker, number }: SecuritiesAccount & { party: Party },
): void {
    const { contract } = deal;
    if (party !== "buyer")
        throw refuse(
            403,
            "buyer_only",
            "Only the buyer says where the shares go",
            "주식을 받을 계좌는 매수인만 정할 수 있습니다",
        );
    enforceRunning(command, contract);
    if (contract.state === "paid" && (contract.securitiesAccountSealed || contract.sharesReport)) {
        throw refuse(
            409,
            "account_in_use",
            "The seller may be sending the shares already. Report a problem to change the account",
            "매도인이 이미 이전 중일 수 있습니다. 계좌를 바꾸려면 문제를 신고해 주세요",
        );
    }
    const securitiesAccountSealed = command.services.secrets.seal(JSON.stringify({ broker, number }));
    changeUser(command, command.caller, { securitiesAccountSealed });
    recordStep(command, deal, "securities_account_set", { securitiesAccountSealed });
}

export const contractRoutes = {
    "POST /proposals/:id/accept": acceptProposal,
    "POST /contracts/:id/confirm": partyStep(confirm),
    "PUT /contracts/:id/securities-account": partyStep(setSecuritiesAccount),
    "GET /contracts": listOwnContracts,
    "GET /contracts/:id": async (reading, { id }) =>
        contractView(reading.services, await findOwnContract(reading, id), reading.caller.id),
    "GET /contracts/:id/agreement": async (reading, { id }) =>
        readAgreement(reading.sql, (await findOwnContract(reading, id)).id),

    async "GET /contracts/:id/agreement.pdf"(reading, { id }) {
        const contract = await findOwnContract(reading, id);
        const concluded = await reading.sql.row<{ at: Instant; deadline: Instant }>(
            "SELECT at, details ->> 'deadline' AS deadline FROM contract_events WHERE contract_id = $1 AND code = 'contract_concluded'",
            [id],
        );
        if (!concluded)
            throw refuse(
                409,
                "not_concluded",
                "The PDF is ready once both parties have confirmed",
                "양측이 모두 확인한 뒤에 PDF를 받을 수 있습니다",
            );
        const { renderAgreement } = await import("./agreement-pdf");
        return {
            filename: `agreement-${contract.paymentRef}.pdf`,
            content: renderAgreement(await readAgreement(reading.sql, id), contract, concluded),
        };
    },

    "GET /admin/contracts": listQueue,
    "GET /admin/contracts/:id": async ({ sql, services, caller }, { id }) =>
        contractView(services, found(await sql.row<ContractRow>("SELECT * FROM contracts WHERE id = $1", [id])), caller.id),
    "GET /admin/contracts/:id/trail": ({ sql }, { id, ...request }) =>
        readPage<ContractEvent & { revision: number }>(sql, request, {
            select: "SELECT *, (SELECT coalesce(legal_name, email) FROM users WHERE id = actor_id) AS actor FROM contract_events WHERE contract_id = $1",
            values: [id],
            order: byRevision,
        }),
} satisfies Partial<Handlers>;
