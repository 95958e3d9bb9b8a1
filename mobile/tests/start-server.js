import { startPlatform } from "../../testing/processes";
import { newFolder, removeFolder } from "../../testing/scratch";

export default async function startServer() {
    const DATA_DIR = newFolder();
    const {
        servers: [server],
    } = await startPlatform({ DATA_DIR });
    process.env.EXPO_PUBLIC_SERVER_URL = server.url;
    globalThis.stopServer = () => server.stop().then(() => removeFolder(DATA_DIR));
}
