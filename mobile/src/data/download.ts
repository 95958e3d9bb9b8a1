import { call } from "@/services/api";
import { wordsOf } from "@/services/preferences";
import { shareFile } from "@/services/share-file";
import { toast } from "@/services/toasts";
import { generalWords } from "@/words/general";
import type { RouteInput } from "@unlisted/common";

const MEDIA_TYPES = { "GET /contracts/:id/agreement.pdf": "application/pdf", "GET /admin/contracts.csv": "text/csv" };

export async function download<Name extends keyof typeof MEDIA_TYPES>(
    name: Name,
    input: RouteInput<Name>,
    filename: string,
): Promise<void> {
    try {
        const bytes: unknown = await call(name, input, { responseType: "arraybuffer", timeout: 0 });
        await shareFile(filename, MEDIA_TYPES[name], bytes as ArrayBuffer);
    } catch (error) {
        toast((error as Error).message, {
            label: wordsOf(generalWords).retry,
            run: () => void download(name, input, filename),
        });
    }
}
