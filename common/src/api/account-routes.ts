import { z } from "zod";
import { fields } from "../fields";
import { LANGUAGES } from "../language";
import { PUSH_TOPICS } from "../states";
import { Company, Holding, Home, Tokens, TradingSummary, User } from "./entities";
import { id, pageOf, pageQuery, text, typed, type RouteSpec } from "./values";

const email = typed(fields.email);
const refreshBody = z.object({ refreshToken: z.string().max(2000) });

export const accountRoutes = {
    "GET /health": {
        summary: "200 once the database answers",
        access: "public",
        answer: z.object({ status: z.literal("ok"), sample: z.boolean() }),
    },
    "GET /openapi.json": { summary: "This description", access: "public", answer: z.unknown() },
    "POST /auth/sign-up": {
        summary: "Create a pending investor",
        access: "public",
        body: z.object({ email, password: typed(fields.newPassword) }),
        answer: Tokens,
    },
    "POST /auth/sign-in": {
        summary: "Start a sign-in",
        access: "public",
        body: z.object({ email, password: text(fields.password) }),
        answer: Tokens,
    },
    "POST /auth/refresh": {
        summary: "Trade a refresh token for new tokens",
        access: "public",
        body: refreshBody,
        answer: Tokens,
    },
    "POST /auth/sign-out": { summary: "End a sign-in, with its sockets and pushes", access: "public", body: refreshBody },
    "GET /me": { summary: "The caller", access: "user", answer: User },
    "PATCH /me": {
        summary: "Set the language of pushes and the topics that are muted",
        access: "user",
        body: z
            .object({ language: z.enum(LANGUAGES), mutedTopics: z.array(z.enum(PUSH_TOPICS)).max(PUSH_TOPICS.length) })
            .partial(),
        answer: User,
    },
    "POST /me/password": {
        summary: "Change the password, ending every other sign-in",
        access: "user",
        body: z.object({ currentPassword: text(fields.password), newPassword: typed(fields.newPassword) }),
    },
    "POST /me/verification": {
        summary: "Submit identity details for verification",
        access: "investor",
        body: z.object({
            legalName: text(fields.name),
            birthDate: typed(fields.day),
            bankName: text(fields.name),
            bankAccount: typed(fields.accountNumber),
        }),
        answer: User,
    },
    "PUT /me/push-token": {
        summary: "Tie an Expo push token to this sign-in",
        access: "user",
        body: z.object({ token: text(fields.title) }),
    },
    "GET /me/home": { summary: "Everything on the Home screen", access: "user", answer: Home },
    "GET /me/summary": { summary: "Settled totals by month, and order counts", access: "user", answer: TradingSummary },
    "GET /me/holdings": {
        summary: "The caller's shares",
        access: "user",
        query: pageQuery.extend({ companyId: id.optional() }),
        answer: pageOf(Holding),
    },
    "GET /me/watches": { summary: "The watchlist", access: "user", query: pageQuery, answer: pageOf(Company) },
    "PUT /me/watches/:companyId": { summary: "Watch a company", access: "user" },
    "DELETE /me/watches/:companyId": { summary: "Stop watching a company", access: "user" },
} as const satisfies Record<string, RouteSpec>;
