import { dependencies } from "../../package.json";
import licences from "./licences.generated.json";

test("scripts/generateLicences.ts has been run for every runtime dependency", () => {
  const listedNames = licences.libraries.map((library) => library.name);

  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});
