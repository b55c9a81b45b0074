import type { PlaceRecord, Site } from "@/types";
import { getCity } from "../../../dev/mock-server/cities";
import { buildSite } from "../places";
import { mergeSites, planPlaceImport } from "./planPlaceImport";

/** 0.01° of latitude is 1.1 km. */
function buildSiteAt(lat: number): Site {
  return buildSite({ ...getCity("Greenwich"), lat, countryName: null }, 0);
}

function buildFavourite(name: string, site: Site, overrides: Partial<PlaceRecord> = {}): PlaceRecord {
  const siteIds = { siteId: site.id, sourceSiteId: site.id };
  return {
    id: name,
    name,
    ...siteIds,
    countryName: null,
    isCurrentLocation: false,
    sortIndex: 0,
    createdAt: 0,
    ...overrides,
  };
}

const home = buildSiteAt(51);
const site2KmAway = buildSiteAt(51.02);
const site4KmAway = buildSiteAt(51.04);
const site6KmAway = buildSiteAt(51.05);

test("a favourite at the coordinates of a stored one is a duplicate, whatever its name", () => {
  const plan = planPlaceImport(
    { sites: [home], places: [buildFavourite("Home", home)] },
    { sites: [home], places: [buildFavourite("Casa", home)] },
  );

  expect(plan.newFavourites).toEqual([]);
});

test("a duplicate's records go to the site that the stored favourite adopted", () => {
  const plan = planPlaceImport(
    { sites: [site2KmAway], places: [buildFavourite("Home", site2KmAway, { sourceSiteId: home.id })] },
    { sites: [home], places: [buildFavourite("Casa", home)] },
  );

  expect(plan.targetSiteIds.get(home.id)).toBe(site2KmAway.id);
});

test.each([
  { distance: "4.4 km", storedSite: site4KmAway, expectedSite: site4KmAway },
  { distance: "5.6 km", storedSite: site6KmAway, expectedSite: home },
])(
  "a favourite $distance from a current-location site refers to $expectedSite.id",
  ({ storedSite, expectedSite }) => {
    const plan = planPlaceImport(
      { sites: [storedSite], places: [] },
      { sites: [home], places: [buildFavourite("Home", home)] },
    );

    expect(plan.newFavourites[0].siteId).toBe(expectedSite.id);
  },
);

test("a favourite does not adopt the nearby site of another favourite", () => {
  const plan = planPlaceImport(
    { sites: [site2KmAway], places: [buildFavourite("Work", site2KmAway)] },
    { sites: [home], places: [buildFavourite("Home", home)] },
  );

  expect(plan.newFavourites[0].siteId).toBe(home.id);
});

test("only the first of two imported favourites adopts a site near both", () => {
  const places = [buildFavourite("Home", home), buildFavourite("Work", site4KmAway, { sortIndex: 1 })];

  const plan = planPlaceImport({ sites: [site2KmAway], places: [] }, { sites: [home, site4KmAway], places });

  expect(plan.newFavourites.map((place) => place.siteId)).toEqual([site2KmAway.id, site4KmAway.id]);
});

test("a site that an interrupted import stored is not adopted by its neighbour in the file", () => {
  const plan = planPlaceImport(
    { sites: [site2KmAway], places: [] },
    { sites: [home, site2KmAway], places: [buildFavourite("Home", home)] },
  );

  expect(plan.newFavourites[0].siteId).toBe(home.id);
});

test("an imported current-location site merges into a nearby favourite's site", () => {
  const plan = planPlaceImport(
    { sites: [home], places: [buildFavourite("Home", home)] },
    { sites: [site2KmAway], places: [] },
  );

  expect(plan.targetSiteIds.get(site2KmAway.id)).toBe(home.id);
});

test("new favourites follow the stored ones, in their own order", () => {
  const plan = planPlaceImport(
    { sites: [home], places: [buildFavourite("Home", home, { sortIndex: 4 })] },
    {
      sites: [site2KmAway, site6KmAway],
      places: [buildFavourite("Second", site2KmAway, { sortIndex: 1 }), buildFavourite("First", site6KmAway)],
    },
  );

  expect(plan.newFavourites).toMatchObject([
    { name: "First", sortIndex: 5 },
    { name: "Second", sortIndex: 6 },
  ]);
});

test("merged sites keep the larger visit count and the later visit", () => {
  const stored = { ...home, visitDayCount: 1, lastVisitDate: "2027-01-09" };
  const imported = { ...site2KmAway, visitDayCount: 200, lastVisitDate: "2027-01-02" };

  expect(mergeSites(stored, imported)).toEqual({ ...home, visitDayCount: 200, lastVisitDate: "2027-01-09" });
});
