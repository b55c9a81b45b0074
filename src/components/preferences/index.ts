export * from "./LanguagePicker";
export * from "./UnitPickers";
