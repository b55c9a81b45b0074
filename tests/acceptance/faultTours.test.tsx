import { screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { AccessibilityInfo } from "react-native";
import { Card } from "@/components/ui";
import { getCity } from "../../dev/mock-server/cities";
import { TEST_KEYS } from "../../dev/testKeys";
import { addPlace, createTestEnvironment, restartServices } from "../support/environment";
import { listFocusStops } from "../support/screenReader";
import { listRenderedTexts, startTour, TOUR_ROUTES } from "../support/tour";

const BROKEN_TEXT = /NaN|undefined|\bnull\b|Infinity|Invalid date|\[object|Something went wrong/;

function setFault(fault) {
  return ({ mockServer }) => void (mockServer.controls.faults.all = fault);
}

/** A hanging host, without the wait: each request ends as the HTTP client's timeout ends it. */
function timeOutRequests(environment) {
  environment.adapters.network.transport = () =>
    Promise.reject(new AxiosError("timeout", AxiosError.ECONNABORTED));
  restartServices(environment);
}

function denyPermissions({ adapters }) {
  adapters.location.permission = "denied";
  adapters.notifications.permission = "denied";
}

/** Counts the cards that say nothing besides their title. */
function countBlankCards() {
  return screen
    .UNSAFE_queryAllByType(Card)
    .filter((card) => listFocusStops(card).length <= (card.props.title ? 1 : 0)).length;
}

afterEach(() => jest.clearAllMocks());

const FAULT_CASES = [
  ["every provider answering 500", "Sevilla", setFault("500")],
  ["every provider answering 429", "Sevilla", setFault("429")],
  ["every body truncated", "Sevilla", setFault("truncated")],
  ["every request timing out", "Sevilla", timeOutRequests],
  ["every variable null", "Sevilla", ({ mockServer }) => void (mockServer.controls.hasOnlyNulls = true)],
  ["no connection", "Sevilla", ({ adapters }) => adapters.connectivity.setOnline(false)],
  ["permissions denied, in polar night", "Tromsø", denyPermissions],
];

// Each tour takes seconds, so only CI runs them all.
const TESTED_CASES = process.env.CI ? FAULT_CASES : FAULT_CASES.slice(0, 1);

// `openRoute` fails on a screen that never stops loading.
test.each(TESTED_CASES)(
  "a tour with %s shows no broken text, blank card or repeated toast",
  async (_, cityName, applyFault) => {
    const environment = createTestEnvironment();
    await addPlace(environment, cityName);
    await environment.services.apiKeys.saveKey("spain", TEST_KEYS.spain);
    await environment.services.settings.updateSettings({ anomalyAlertsOn: true, warningAlertsOn: true });
    applyFault(environment);
    await environment.services.compare.chooseLocation(getCity("Tokyo"));

    const tour = await startTour(environment);
    const problems = [];
    for (const route of TOUR_ROUTES) {
      await tour.openRoute(route);
      problems.push(
        ...listRenderedTexts()
          .filter((text) => BROKEN_TEXT.test(text))
          .map((text) => `${route.name}: ${text}`),
      );
      if (countBlankCards() > 0) problems.push(`${route.name}: blank card`);
    }

    const toasts = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    expect(problems).toEqual([]);
    expect(toasts).toEqual([...new Set(toasts)]);
  },
);
