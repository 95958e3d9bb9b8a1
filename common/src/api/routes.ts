import type { z } from "zod";
import { accountRoutes } from "./account-routes";
import { operatorRoutes } from "./operator-routes";
import { tradingRoutes } from "./trading-routes";

/** The whole HTTP interface. Validation, access checks, OpenAPI and the app's typed client all come from it. */
export const routes = { ...accountRoutes, ...tradingRoutes, ...operatorRoutes };

type Routes = typeof routes;
export type RouteName = keyof Routes;
export type ReadRoute = Extract<RouteName, `GET ${string}`>;
export type WriteRoute = Exclude<RouteName, ReadRoute>;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
    ? Rest extends `${infer Name}/${infer Tail}`
        ? Name | ParamNames<Tail>
        : Rest
    : never;
type Params<Name extends RouteName> = Record<ParamNames<Name>, string>;
type Values<Name extends RouteName> = Routes[Name] extends { body: infer Schema } | { query: infer Schema }
    ? Schema
    : z.ZodUnknown;

/** Path parameters beside the query or body values, as a client gives them. */
export type RouteInput<Name extends RouteName> = Params<Name> & z.input<Values<Name>>;
/** The same once validated. */
export type RouteValues<Name extends RouteName> = Params<Name> & z.output<Values<Name>>;
export type RouteAnswer<Name extends RouteName> = Routes[Name] extends { answer: infer Schema } ? z.output<Schema> : void;
