import { getDayNormal } from "@/domain/climate";
import { addPlace, createTestEnvironment, listRequests } from "../../../tests/support/environment";

test("requests the normal period and the years since, a decade at a time", async () => {
  const environment = createTestEnvironment();
  const { site } = await addPlace(environment);

  await environment.services.climate.refreshClimate(site, {});

  expect(listRequests(environment, "archive").map(({ query }) => [query.start_date, query.end_date])).toEqual(
    [
      ["1991-01-01", "2000-12-31"],
      ["2001-01-01", "2010-12-31"],
      ["2011-01-01", "2020-12-31"],
      ["2021-01-01", "2027-01-08"],
    ],
  );
});

test("adds the records to the summary when the history is complete", async () => {
  const environment = createTestEnvironment();
  const { site } = await addPlace(environment);

  await environment.services.climate.downloadHistory(site, {});

  const summary = await environment.services.climate.getSummary(site.id);
  expect(getDayNormal(summary.normals, "2027-07-15").tMax).toBeGreaterThan(30);
  expect(summary.records.hottest.values).not.toContain(null);
});
