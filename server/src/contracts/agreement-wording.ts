import {
    SETTLEMENT_BUSINESS_DAYS as DAYS,
    formatShares,
    formatWon,
    formatWonInKorean,
    seoulTimestamp,
    type AgreementText,
    type Bilingual,
    type Contract,
} from "@unlisted/common";

export type AgreedTerms = Pick<
    Contract,
    | "id"
    | "companyName"
    | "shareClass"
    | "buyerName"
    | "sellerName"
    | "quantity"
    | "price"
    | "amount"
    | "paymentRef"
    | "deadline"
    | "createdAt"
>;

function compose(title: string, particulars: Record<string, string>, clauses: Record<string, string>): AgreementText {
    return {
        title,
        particulars: Object.entries(particulars).map(([label, value]) => ({ label, value })),
        clauses: Object.entries(clauses).map(([heading, body]) => ({ heading, body })),
    };
}

/** A template, for the platform's counsel to review. A change reaches new contracts only. */
export function wordAgreement(terms: AgreedTerms): Bilingual<AgreementText> {
    return {
        ko: compose(
            "주식 양수도 계약서",
            {
                발행회사: terms.companyName,
                "주식의 종류": terms.shareClass,
                매도인: terms.sellerName,
                매수인: terms.buyerName,
                수량: formatShares.ko(terms.quantity),
                "1주당 가격": formatWon(terms.price),
                매매대금: `${formatWon(terms.amount)} (${formatWonInKorean(terms.amount)})`,
                "입금 코드": terms.paymentRef,
                "합의 일시": `${seoulTimestamp(terms.createdAt)} KST`,
                "확인 기한": `${seoulTimestamp(terms.deadline)} KST`,
                "결제 기한": `양측 확인일로부터 ${DAYS}영업일째 23:59:59 KST`,
            },
            {
                "제1조 매매":
                    "매도인은 위 주식을 위 매매대금에 매수인에게 양도한다. 이 계약은 양 당사자가 확인 기한까지 확인한 때에 성립한다. 매도인은 주식에 질권 등 양도를 막는 부담이 없음을 보증한다.",
                "제2조 대금 지급":
                    "매수인은 결제 기한까지 본인 명의 계좌에서 입금 코드를 적어 플랫폼의 결제 계좌로 매매대금을 송금한다. 플랫폼은 주식이 이전될 때까지 이를 보관한다.",
                "제3조 주식 이전":
                    "매도인은 플랫폼이 대금 전액의 입금을 확인한 뒤 결제 기한까지 주식을 이전한다. 이때 기한은 적어도 다음 영업일 말까지로 한다. 플랫폼은 이전을 확인한 뒤 매도인에게 대금을 지급한다.",
                "제4조 불이행":
                    "기한이 지나면 계약은 무산되고, 이행하지 않은 당사자의 불이행이 기록된다. 주식은 매도인에게 남고, 입금된 돈은 모두 매수인에게 환불한다. 기한 안에 이행을 신고한 경우 플랫폼이 확인할 때까지 계약은 유지된다.",
                "제5조 취소와 연장":
                    "입금이 기록되거나 신고되기 전에는 양 당사자의 합의로 취소할 수 있다. 플랫폼은 사유를 밝혀 기한을 연장하거나 계약을 무산 처리할 수 있다.",
                "제6조 세금":
                    "증권거래세와 양도소득세 등 각자의 세금은 각자 신고하고 납부한다. 플랫폼은 대금에서 세금을 공제하지 않는다.",
            },
        ),
        en: compose(
            "Share Transfer Agreement",
            {
                Issuer: terms.companyName,
                "Share class": terms.shareClass,
                Seller: terms.sellerName,
                Buyer: terms.buyerName,
                Quantity: formatShares.en(terms.quantity),
                "Price per share": formatWon(terms.price),
                Total: formatWon(terms.amount),
                "Payment reference": terms.paymentRef,
                Agreed: `${seoulTimestamp(terms.createdAt)} KST`,
                "Confirm by": `${seoulTimestamp(terms.deadline)} KST`,
                "Settlement deadline": `23:59:59 KST, ${DAYS} business days after both confirm`,
            },
            {
                "1. Sale":
                    "The seller transfers the shares above to the buyer for the total above. This agreement is concluded when both parties confirm it in time. The seller warrants that no pledge or other burden prevents the transfer.",
                "2. Payment":
                    "By the settlement deadline the buyer sends the total from their own account to the platform's settlement account, quoting the payment reference. The platform holds it until the shares are transferred.",
                "3. Transfer":
                    "Once the platform confirms full payment, the seller transfers the shares by the settlement deadline, which is then no earlier than the end of the next business day. The platform confirms the transfer and pays the seller.",
                "4. Failure":
                    "If a deadline passes, the agreement fails and a default is recorded against the party who owed the step. The shares stay with the seller, and all money received is refunded to the buyer. A step reported in time keeps the agreement in force until the platform has checked it.",
                "5. Cancellation and extension":
                    "The parties may cancel together before any payment is recorded or reported. The platform may extend a deadline or fail the agreement, giving its reason.",
                "6. Taxes":
                    "Each party files and pays their own taxes, including securities transaction tax and capital gains tax. The platform withholds nothing.",
            },
        ),
    };
}
