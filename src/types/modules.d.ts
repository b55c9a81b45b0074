declare module "*.css";

declare module "intl-pluralrules";

declare module "moment/locale/*";

declare module "*.png" {
  const assetId: number;
  export default assetId;
}

declare module "moment-timezone/builds/moment-timezone-with-data-10-year-range" {
  export { default } from "moment-timezone";
}
