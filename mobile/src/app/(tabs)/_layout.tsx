import { Badge } from "@/components/Badge";
import { FloatingTabs } from "@/components/FloatingTabs";
import { useList, useRead } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import type { ReactNode } from "react";

export default function InvestorTabs(): ReactNode {
    const { tabs } = useWords(generalWords);
    const home = useRead("GET /me/home", {}).data;
    // Talk is loaded ahead, so that it is there if the connection goes before it is opened.
    useList("GET /negotiations", { phase: "active" });
    return (
        <FloatingTabs
            tabs={[
                { name: "index", label: tabs.home, icon: "house" },
                { name: "market", label: tabs.market, icon: "chart-line" },
                { name: "orders", label: tabs.orders, icon: "list-ul" },
                { name: "talk", label: tabs.talk, icon: "comments", badge: <Badge count={home?.unread} /> },
                { name: "my", label: tabs.my, icon: "user" },
            ]}
        />
    );
}
