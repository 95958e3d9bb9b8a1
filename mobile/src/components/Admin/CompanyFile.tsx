import { useLiveCompanies } from "@/data/live-companies";
import { useList } from "@/data/reads";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { marketWords } from "@/words/market";
import { operatorWords } from "@/words/operator";
import { fields, formatTerms, type Company } from "@unlisted/common";
import type { ReactNode } from "react";
import { BackHeading } from "../BackHeading";
import { Button } from "../Button";
import { Buttons } from "../Buttons";
import { Profile } from "../Company/Profile";
import { Fill } from "../Fill";
import { WriteDialog } from "../Form/WriteDialog";
import { Group } from "../Group";
import { ListRow } from "../ListRow";
import { OrderChip } from "../Orders/OrderChip";
import { Row } from "../Row";
import { Scroll } from "../Scroll";
import { SideAndTerms } from "../SideAndTerms";
import { CompanyDialog } from "./CompanyDialog";
import { SuspendButton } from "./SuspendButton";

export function CompanyFile({ company }: { company: Company }): ReactNode {
    const { id } = company;
    const { statuses } = useWords(marketWords);
    const words = useWords(operatorWords);
    const orders = useList("GET /admin/companies/:id/orders", { id, limit: 10 });
    const isSuspended = company.status === "suspended";
    useLiveCompanies([company]);
    const disclosing = (
        <WriteDialog
            route="POST /admin/companies/:id/disclosures"
            title={words.addDisclosure}
            fields={{
                title: { label: words.title, read: fields.title },
                body: { label: words.body, read: fields.disclosure, kind: "long" },
            }}
            input={values => ({ id, ...values })}
            action={words.publish}
        />
    );
    return (
        <>
            <BackHeading title={company.name} after={isSuspended && <OrderChip status="suspended" />} />
            <Scroll>
                <Buttons>
                    <Button
                        grow
                        writes
                        label={words.editCompany}
                        onPress={() => present(<CompanyDialog company={company} />)}
                    />
                    <Button grow writes label={words.addDisclosure} onPress={() => present(disclosing)} />
                    <SuspendButton of="companies" id={id} name={company.name} isSuspended={isSuspended} />
                </Buttons>
                <Group title={words.liveOrders} from={orders} empty={words.nothing}>
                    {order => (
                        <Row>
                            <Fill>
                                <ListRow
                                    href={`/operator/investors/${order.userId}`}
                                    title={<SideAndTerms side={order.side} terms={order} />}
                                    detail={[statuses[order.status], order.note].filter(Boolean).join(" · ")}
                                />
                            </Fill>
                            <SuspendButton
                                of="orders"
                                id={order.id}
                                name={formatTerms(order)}
                                isSuspended={order.suspendedByOperator}
                            />
                        </Row>
                    )}
                </Group>
                <Profile company={company} />
            </Scroll>
        </>
    );
}
