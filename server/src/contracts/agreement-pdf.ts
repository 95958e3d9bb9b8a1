import { bilingual, PARTIES, seoulTimestamp, type Agreement, type Instant, type Language } from "@unlisted/common";
import { join } from "node:path";
import { Readable } from "node:stream";
import PDFDocument from "pdfkit";
import { FONTS_DIR } from "../paths";
import type { ContractRow } from "./contract-rows";

const MARGIN = 52;
const VALUE_COLUMN = 175;
const REGULAR = join(FONTS_DIR, "Pretendard-Regular.otf");
const MEDIUM = join(FONTS_DIR, "Pretendard-SemiBold.otf");
// Pretendard has no Hanja, which legal and company names may use. This one lacks many accented letters.
const WITH_HANJA = join(FONTS_DIR, "NotoSansKR_400Regular.ttf");

const WORDS = bilingual(
    {
        record: "Record of confirmation",
        buyer: "Buyer confirmed",
        seller: "Seller confirmed",
        deadline: "Settlement deadline",
        id: "Contract",
        hash: "SHA-256 of the text",
    },
    {
        record: "확인 기록",
        buyer: "매수인 확인",
        seller: "매도인 확인",
        deadline: "결제 기한",
        id: "계약 번호",
        hash: "계약서 SHA-256",
    },
);

function writeTable(pdf: PDFKit.PDFDocument, rows: { label: string; value: string }[]): void {
    for (const { label, value } of rows) {
        if (pdf.y > pdf.page.maxY() - 30) pdf.addPage();
        const top = pdf.y + 3;
        pdf.font(REGULAR, 9)
            .fillColor("#555")
            .text(label, MARGIN, top)
            .fillColor("black")
            .font(/\p{Script=Han}/u.test(value) ? WITH_HANJA : REGULAR)
            .text(value.normalize(), VALUE_COLUMN, top);
        pdf.y += 3;
        pdf.moveTo(MARGIN, pdf.y)
            .lineTo(pdf.page.width - MARGIN, pdf.y)
            .lineWidth(0.5)
            .stroke("#ccc");
    }
    pdf.x = MARGIN;
}

/** Only what was fixed at the second confirmation goes in, so the file is the same whenever it is made. */
export function renderAgreement(
    agreement: Agreement,
    contract: ContractRow,
    concluded: { at: Instant; deadline: Instant },
): Readable {
    const info = { Title: `${agreement.en.title} ${contract.paymentRef}`, CreationDate: new Date(concluded.at) };
    const pdf = new PDFDocument({ size: "A4", margin: MARGIN, autoFirstPage: false, font: REGULAR, info });
    for (const language of ["ko", "en"] satisfies Language[]) {
        const { title, particulars, clauses } = agreement[language];
        const words = WORDS[language];
        pdf.addPage().font(MEDIUM, 20).text(title, { align: "center" }).moveDown(0.6);
        writeTable(pdf, particulars);
        for (const { heading, body } of clauses) {
            pdf.moveDown(0.8).font(MEDIUM, 10).text(heading).moveDown(0.2).font(REGULAR, 9).text(body, { lineGap: 2 });
        }
        pdf.moveDown().font(MEDIUM, 10).text(words.record).moveDown(0.2);
        writeTable(pdf, [
            ...PARTIES.map(party => ({
                label: words[party],
                value: `${contract[`${party}Name`]} · ${seoulTimestamp(contract[`${party}ConfirmedAt`]!)} KST`,
            })),
            { label: words.deadline, value: `${seoulTimestamp(concluded.deadline)} KST` },
            { label: words.id, value: contract.id },
            { label: words.hash, value: agreement.hash },
        ]);
    }
    pdf.end();
    return Readable.from(pdf);
}
