import { Badge } from "@/components/Badge";
import { FloatingTabs } from "@/components/FloatingTabs";
import { useRead } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import type { ReactNode } from "react";

export default function OperatorTabs(): ReactNode {
    const { tabs } = useWords(operatorWords);
    const summary = useRead("GET /admin/queue", {}).data;
    const inQueue = Object.values(summary?.counts ?? {}).reduce((sum, count) => sum + count, 0);
    return (
        <FloatingTabs
            tabs={[
                {
                    name: "index",
                    label: tabs.settlement,
                    icon: "scale-balanced",
                    badge: <Badge of="waiting" count={inQueue} />,
                },
                { name: "companies", label: tabs.companies, icon: "building" },
                {
                    name: "investors",
                    label: tabs.investors,
                    icon: "users",
                    badge: <Badge of="waiting" count={summary?.applicants} />,
                },
                { name: "more", label: tabs.more, icon: "ellipsis" },
            ]}
        />
    );
}
