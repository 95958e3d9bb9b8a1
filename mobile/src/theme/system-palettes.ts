export { PALETTES as SYSTEM_PALETTES } from "./palettes";
