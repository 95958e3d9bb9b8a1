import { ClientFrame } from "@unlisted/common/api";
import { z } from "zod";
import { malformed, toRefusal } from "../http/problems";
import { validate } from "../http/validate";
import { createTextSender } from "../negotiations/send-text";
import { createTypingRelay } from "../negotiations/typing";
import type { Services } from "../services";
import { frameOf } from "./notices";
import type { Peer } from "./peer";

const withClientId = z.object({ data: z.object({ clientId: z.string().max(100) }) });

function parseJson(data: Buffer): unknown {
    try {
        return JSON.parse(data.toString());
    } catch {
        return undefined;
    }
}

export function readFrame(data: Buffer): ClientFrame {
    const json = parseJson(data);
    if (json === undefined) throw malformed();
    return validate(ClientFrame, json);
}

/** Handles a signed-in socket's frames. Nothing awaits before a message is queued, which keeps one socket's messages in order. */
export function createFrameHandler(services: Services): (peer: Peer, data: Buffer) => Promise<void> {
    const sendText = createTextSender(services);
    const relayTyping = createTypingRelay(services);

    return async (peer, data) => {
        const { userId } = peer.pass!;
        try {
            const frame = readFrame(data);
            services.limits[frame.type === "message.send" ? "messages" : "requests"].spend(userId);
            if (frame.type === "message.send") {
                const repeated = await sendText({ ...frame.data, senderId: userId });
                if (repeated) peer.deliver(frameOf("message.new", repeated));
            }
            if (frame.type === "typing") await relayTyping(userId, frame.data.negotiationId);
            if (frame.type === "companies.view") peer.companyIds = new Set(frame.data.companyIds);
            if (frame.type === "ping") peer.deliver(frameOf("pong", { now: services.now() }));
        } catch (error) {
            const clientId = withClientId.safeParse(parseJson(data)).data?.data.clientId;
            peer.deliver(frameOf("error", { ...toRefusal(error, services.log).toProblem(peer.language), clientId }));
        }
    };
}
