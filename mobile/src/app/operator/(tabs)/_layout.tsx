import { FloatingTabs } from "@/components/FloatingTabs";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import type { ReactNode } from "react";

export default function OperatorTabs(): ReactNode {
    const { tabs } = useWords(operatorWords);
    return (
        <FloatingTabs
            tabs={[
                { name: "index", label: tabs.settlement, icon: "scale-balanced" },
                { name: "companies", label: tabs.companies, icon: "building" },
                { name: "investors", label: tabs.investors, icon: "users" },
                { name: "more", label: tabs.more, icon: "ellipsis" },
            ]}
        />
    );
}
