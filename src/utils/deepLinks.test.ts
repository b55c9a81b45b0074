import { buildDeepLink, parseDeepLink } from "./deepLinks";

test("a built link parses to the same target", () => {
  const link = { screen: "Records", placeId: "id-1" };

  expect(parseDeepLink(buildDeepLink(link))).toEqual(link);
});

test.each(["verimeteo://open?screen=Unknown", "verimeteo://expo-development-client/?url=x"])(
  "%s is ignored",
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
