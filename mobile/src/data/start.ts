import { listenForPushes } from "@/services/push";
import { onSignOut } from "@/services/session";
import { forgetSharedFiles } from "@/services/share-file";
import { stayConnected } from "@/services/stay-connected";
import { applyEvents } from "./apply-events";
import { forgetWritingOf, runOutbox } from "./outbox";
import { keepSavedCopies } from "./saved-copies";

/** Starts what runs for the whole life of the app. */
export function startServices(): void {
    keepSavedCopies();
    applyEvents();
    runOutbox();
    onSignOut(forgetWritingOf);
    onSignOut(forgetSharedFiles);
    listenForPushes();
    stayConnected();
}
