import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { it } from "./it";
import { pt } from "./pt";

/** English defines the keys; catalogues.test.ts holds the others to it. All six are model-written. */
export const CATALOGUES = { en, es, fr, de, pt, it };
