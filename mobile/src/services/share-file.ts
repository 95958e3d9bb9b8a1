import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const folder = (): Directory => new Directory(Paths.cache, "shared");

/** The receiving app may read a file after the share sheet has closed, so files stay until sign-out. */
export function forgetSharedFiles(): void {
    if (folder().exists) folder().delete();
}

export async function shareFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType });
}
