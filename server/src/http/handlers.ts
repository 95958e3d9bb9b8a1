import type { Instant, ReadRoute, RouteAnswer, RouteName, RouteValues } from "@unlisted/common";
import type { routes } from "@unlisted/common/api";
import type { Readable } from "node:stream";
import type { UserRow } from "../accounts/users";
import type { Command } from "../database/command";
import type { Sql } from "../database/database";
import type { Services } from "../services";

interface Visit {
    services: Services;
    address: string;
}

export interface Reading {
    services: Services;
    sql: Sql;
    now: Instant;
    caller: { id: string };
}

/** A command whose caller's row was read, and is held, in its own transaction. */
export type SignedCommand = Command & { caller: UserRow; sessionId: string };

export interface Download {
    filename: string;
    content: Readable;
}

type Spec<Name extends RouteName> = (typeof routes)[Name];
type Context<Name extends RouteName> =
    Spec<Name> extends { access: "public" } ? Visit : Name extends ReadRoute ? Reading : SignedCommand;
type Answer<Name extends RouteName> = Spec<Name> extends { file: string } ? Download : RouteAnswer<Name>;

export type Handlers = {
    [Name in RouteName]: (context: Context<Name>, input: RouteValues<Name>) => Promise<Answer<Name>> | Answer<Name>;
};
