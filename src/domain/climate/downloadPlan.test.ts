import { getDatasetYears, listChunks, listEssentialChunks, planChunkRequest } from "./downloadPlan";
import { computeDownloadProgress } from "./downloadProgress";

const [SIXTIES] = listChunks("core", { startYear: 1965, endYear: 1965 });
const SIXTIES_STATE = {
  downloadedDate: "2027-01-01",
  updatedDate: "2027-01-01",
  lastValueDate: "1970-12-31",
};

test("a new decade is planned from its second day, when it has a yesterday", () => {
  expect(listEssentialChunks("2031-01-01").at(-1).id).toBe("core-2021");
  expect(listEssentialChunks("2031-01-02").at(-1).id).toBe("core-2031");
});

test.each([
  { downloadedDate: "2031-01-01", expectedEndYear: 2030 },
  { downloadedDate: "2031-01-02", expectedEndYear: 2031 },
])(
  "with only the previous decade, downloaded on $downloadedDate, the history ends in $expectedEndYear",
  ({ downloadedDate, expectedEndYear }) => {
    const states = { "core-2021": { downloadedDate } };

    expect(getDatasetYears("core", states, "2031-01-02").endYear).toBe(expectedEndYear);
  },
);

test("a new decade is part of the history once it is stored", () => {
  const states = { "core-2021": { downloadedDate: "2027-01-09" }, "core-2031": {} };

  expect(getDatasetYears("core", states, "2031-01-02").endYear).toBe(2031);
});

test("a complete decade is never requested again", () => {
  expect(planChunkRequest(SIXTIES, { ...SIXTIES_STATE, hasGaps: false }, "2030-01-01")).toBeNull();
});

test("a decade with a gap is requested again after 14 days", () => {
  const state = { ...SIXTIES_STATE, hasGaps: true };

  expect(planChunkRequest(SIXTIES, state, "2027-01-14")).toBeNull();
  expect(planChunkRequest(SIXTIES, state, "2027-01-15")).toMatchObject({
    startDate: "1961-01-01",
    endDate: "1970-12-31",
  });
});

test("history is ready only back to the first missing decade", () => {
  const states = { "core-2021": {}, "core-2011": {}, "core-1940": {} };

  expect(computeDownloadProgress(states, {}, "2027-01-09").readySinceYear).toBe(2011);
});
