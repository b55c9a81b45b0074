import { createServices, type Services } from "@/services";
import { searchPlaces } from "@/services/places";
import type { DeviceLocale, Place, ProviderId } from "@/types";
import { createFakeAdapters, type FakeAdapters } from "../../dev/fakes";
import { createFakeClock, type FakeClock } from "../../dev/fakes/clock";
import { createInProcessTransport } from "../../dev/mock-server/createInProcessTransport";
import { createMockServer, type MockServer } from "../../dev/mock-server/createMockServer";
import { buildMockEndpoints } from "../../dev/mock-server/endpoints";

/** Saturday 9 January 2027, 14:20 in Sevilla. */
const DEFAULT_TIME = "2027-01-09T13:20:00Z";

/** The real services on a fake device, talking to the mock server in process. */
export interface TestEnvironment {
  services: Services;
  adapters: FakeAdapters;
  clock: FakeClock;
  mockServer: MockServer;
}

interface EnvironmentOptions {
  time?: string;
  locale?: Partial<DeviceLocale>;
}

export function createTestEnvironment({
  time = DEFAULT_TIME,
  locale,
}: EnvironmentOptions = {}): TestEnvironment {
  const clock = createFakeClock(time);
  const mockServer = createMockServer(clock.now);
  const network = {
    endpoints: buildMockEndpoints("https://mock.test"),
    transport: createInProcessTransport(mockServer),
    isQuotaEnforced: () => mockServer.controls.isQuotaEnforced,
  };
  const adapters = createFakeAdapters(clock, network, locale);
  return { services: createServices(adapters), adapters, clock, mockServer };
}

/** Replaces `environment.services`, as when the app is killed: only stored data remains. */
export function restartServices(environment: TestEnvironment): Services {
  environment.services = createServices(environment.adapters);
  return environment.services;
}

/** Completes onboarding and adds one of the mock server's cities, without downloading its weather. */
export async function addPlace({ services }: TestEnvironment, cityName = "Sevilla"): Promise<Place> {
  await services.settings.updateSettings({ isOnboardingComplete: true });
  const [result] = await searchPlaces(services.http, cityName, "en");
  return services.places.addFavourite(result);
}

/** Adds a city and runs its first refresh. */
export async function addRefreshedPlace(environment: TestEnvironment, cityName = "Sevilla"): Promise<Place> {
  const place = await addPlace(environment, cityName);
  await environment.services.refresh.refreshSite(place.site);
  return place;
}

export function listRequests(
  { mockServer }: TestEnvironment,
  providerId: ProviderId,
): MockServer["requests"] {
  return mockServer.requests.filter((request) => request.providerId === providerId);
}

/** Leaves the large downloads unanswered, which saves seconds in a test that needs only the forecast. */
export function suspendBulkProviders({ mockServer }: TestEnvironment): void {
  Object.assign(mockServer.controls.faults, {
    archive: "hang",
    previousRuns: "hang",
    historicalForecast: "hang",
    airQuality: "hang",
  });
}
