import { useWrite } from "@/data/writes";
import { useWords } from "@/services/preferences";
import { statementWords } from "@/words/statement";
import type { StatementPreview } from "@unlisted/common";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../Button";
import { Note } from "../Note";
import { Scroll } from "../Scroll";
import { TextBox } from "../TextBox";
import { StatementReview } from "./StatementReview";

const styles = StyleSheet.create({ paste: { height: 240, textAlignVertical: "top" } });

export function StatementMatcher(): ReactNode {
    const words = useWords(statementWords);
    const [text, setText] = useState("");
    const [{ preview, amountColumn, refusal }, setResult] = useState<{
        preview?: StatementPreview;
        amountColumn?: number;
        refusal?: string;
    }>({});
    const { write, isBusy } = useWrite();
    const ask = (column?: number): void =>
        write(
            "POST /admin/statements/preview",
            { text, amountColumn: column },
            {
                onDone: answer => setResult({ preview: answer, amountColumn: column }),
                onRefused: problem => setResult({ refusal: problem.detail }),
            },
        );

    if (preview?.amountChoices.length === 0)
        return <StatementReview statement={{ text, amountColumn }} preview={preview} onEdit={() => setResult({})} />;
    return (
        <Scroll>
            <Note text={words.pasteHint} />
            <TextBox
                multiline
                label={words.paste}
                placeholder={words.paste}
                value={text}
                onChangeText={setText}
                readOnly={isBusy}
                autoCorrect={false}
                style={styles.paste}
            />
            {refusal && <Note tone="danger" text={refusal} />}
            {preview && <Note tone="turn" text={words.whichColumn} />}
            {preview?.amountChoices.map(({ column, heading, samples }) => (
                <Button
                    key={column}
                    writes
                    label={`${heading || words.column(column + 1)}: ${samples.join(" · ")}`}
                    onPress={() => ask(column)}
                />
            ))}
            <Button primary writes label={words.preview} disabled={isBusy || text.trim() === ""} onPress={() => ask()} />
        </Scroll>
    );
}
