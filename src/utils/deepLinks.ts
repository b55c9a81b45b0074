import { z } from "zod";

const LINK_PREFIX = "verimeteo://open?";

const deepLinkSchema = z.object({
  screen: z.enum(["Today", "Hourly", "Days", "YearVsNormal", "Records", "WidgetSettings"]),
  placeId: z.string().optional(),
});

/** The target of a tap on a widget or a notification. */
export type DeepLink = z.infer<typeof deepLinkSchema>;

export function buildDeepLink({ screen, placeId }: DeepLink): string {
  return LINK_PREFIX + new URLSearchParams(placeId ? { screen, placeId } : { screen }).toString();
}

export function parseDeepLink(url: string): DeepLink | null {
  if (!url.startsWith(LINK_PREFIX)) return null;
  const parameters = Object.fromEntries(new URLSearchParams(url.slice(LINK_PREFIX.length)));
  return deepLinkSchema.safeParse(parameters).data ?? null;
}
