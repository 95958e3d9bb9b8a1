import { useList } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { marketWords } from "@/words/market";
import { timeWords } from "@/words/time";
import { formatCount, formatWon, seoulDay, type Company } from "@unlisted/common";
import type { ReactNode } from "react";
import { Card } from "../Card";
import { Fact } from "../Fact";
import { Group } from "../Group";
import { ListRow } from "../ListRow";
import { Type } from "../Type";

export function Profile({ company }: { company: Company }): ReactNode {
    const words = useWords(marketWords);
    const time = useWords(timeWords);
    const disclosures = useList("GET /companies/:id/disclosures", { id: company.id, limit: 5 });
    return (
        <>
            <Type size="caption">{words.profile}</Type>
            <Card>
                <Fact label={words.sector} value={company.sector} />
                <Fact label={words.founded} value={company.founded} />
                <Fact label={words.employees} value={formatCount(company.employees)} />
                <Fact label={words.shareClass} value={company.shareClass} />
                <Fact label={words.parValue} value={formatWon(company.parValue)} />
                <Fact label={words.tickSize} value={formatWon(company.tickSize)} />
            </Card>
            <Group title={words.disclosures} from={disclosures} empty={words.noDisclosures}>
                {({ title, body, publishedAt }) => (
                    <ListRow title={title} detail={`${time.date(seoulDay(publishedAt))}\n${body}`} />
                )}
            </Group>
        </>
    );
}
