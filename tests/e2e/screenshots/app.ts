import { addPlace } from "../../support/environment";
import type { Scenario } from "../scenario";

export const scenarios: Scenario[] = [
  {
    name: "app-newer-storage",
    async arrangeData(environment) {
      await addPlace(environment);
      await environment.adapters.keyValueStore.setItem("schemaVersion", "99");
    },
  },
];
