export { Contract, Problem } from "./entities";
export { ClientFrame } from "./frames";
export { routes } from "./routes";
export { id, typed, type RouteSpec } from "./values";
