import { useConnection } from "@/services/connection";
import { sendFrame } from "@/services/socket";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

const MOST_VIEWED = 300;

/** Asks for live prices of the companies on the screen in front, and no others. */
export function useLiveCompanies(companies: { id: string }[] | undefined): void {
    const ids =
        companies
            ?.slice(-MOST_VIEWED)
            .map(company => company.id)
            .join() ?? "";
    const isReady = useConnection(connection => connection.status === "ready");
    const isFocused = useIsFocused();
    useEffect(() => {
        if (isReady && isFocused) sendFrame({ type: "companies.view", data: { companyIds: ids.split(",").filter(Boolean) } });
    }, [ids, isReady, isFocused]);
}
