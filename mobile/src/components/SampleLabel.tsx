import { call } from "@/services/api";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Type } from "./Type";

const styles = StyleSheet.create({ label: { marginTop: -6, marginBottom: 3 } });

export function SampleLabel(): ReactNode {
    const words = useWords(generalWords);
    const { data } = useQuery({ queryKey: ["health"], queryFn: () => call("GET /health"), staleTime: "static" });
    return (
        data?.sample && (
            <Type size="tiny" tone="turn" centred style={styles.label}>
                {words.sampleMarket}
            </Type>
        )
    );
}
