export { default as Chart } from "./PriceLine";
