import { useWords } from "@/services/preferences";
import { marketWords } from "@/words/market";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../Button";

export function ToMarket(): ReactNode {
    return <Button primary label={useWords(marketWords).toMarket} onPress={() => router.navigate("/market")} />;
}
