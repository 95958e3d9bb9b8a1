import { z } from "zod";
import { fields } from "../fields";
import { LANGUAGES } from "../language";
import type { Contract, Holding, Message, Negotiation, Order, Problem, Quote, Report, User } from "./entities";
import { id, text } from "./values";

export const ClientFrame = z.discriminatedUnion("type", [
    z.object({ type: z.literal("auth"), data: z.object({ token: z.string(), language: z.enum(LANGUAGES).optional() }) }),
    z.object({
        type: z.literal("message.send"),
        data: z.object({ negotiationId: id, clientId: id, text: text(fields.message) }),
    }),
    z.object({ type: z.literal("typing"), data: z.object({ negotiationId: id }) }),
    z.object({ type: z.literal("companies.view"), data: z.object({ companyIds: z.array(id).max(300) }) }),
    z.object({ type: z.literal("ping") }),
]);
export type ClientFrame = z.infer<typeof ClientFrame>;

export interface ServerEvents {
    ready: { now: string };
    pong: { now: string };
    error: Problem & { clientId?: string };
    typing: { negotiationId: string };
    "message.new": Message;
    "proposal.updated": Message;
    "negotiation.updated": Negotiation;
    "order.updated": Order;
    "contract.updated": Contract;
    "holding.updated": Holding;
    "user.updated": User;
    "report.updated": Report;
    "price.updated": Quote & { companyId: string };
    /** The company's book or prices changed; with `profile`, also its details, status or disclosures. */
    "company.updated": { companyId: string; profile: boolean };
    /** For operators: something in the settlement queue or the investor list changed. */
    "queue.updated": Record<string, never>;
}

export type ServerFrame = { [Type in keyof ServerEvents]: { type: Type; data: ServerEvents[Type] } }[keyof ServerEvents];
