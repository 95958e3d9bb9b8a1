import { generalWords } from "@/words/general";
import { setStringAsync } from "expo-clipboard";
import { wordsOf } from "./preferences";
import { toast } from "./toasts";

export async function copy(text: string): Promise<void> {
    if (await setStringAsync(text)) toast(wordsOf(generalWords).copied);
}
