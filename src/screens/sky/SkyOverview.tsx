import { sort } from "d3-array";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { SkyChart } from "@/components/sky";
import { AppText, Button, Card, ChipGroup, CreditLink, TwoPaneLayout } from "@/components/ui";
import { useLayout, useLocalization, useNow } from "@/contexts";
import {
  computeSky,
  findNight,
  getEveningTime,
  isSolarSystemBodyId,
  isVisible,
  selectHighlights,
  type BodyId,
  type BodyKind,
} from "@/domain/sky";
import type { Site } from "@/types";
import { isPresent } from "@/utils";
import { MoonCard } from "./MoonCard";
import { NightCard } from "./NightCard";
import { SiteBodyRow } from "./SiteBodyRow";

const STAR_DATA_URL = "https://github.com/ofrohn/d3-celestial";
const FILTERS = ["all", "planet", "star", "constellation"] as const;

/** With more rows than this, a tablet's list pane is the taller one. */
const MAX_SHORT_LIST_LENGTH = 9;

interface SkyOverviewProps {
  site: Site;
}

export function SkyOverview({ site }: SkyOverviewProps): ReactNode {
  const { t, display } = useLocalization();
  const { isTablet } = useLayout();
  const now = useNow();
  const [period, setPeriod] = useState<"now" | "evening">("now");
  const [filter, setFilter] = useState<BodyKind | "all">("all");
  const [isExpanded, setIsExpanded] = useState(false);
  const [requestedId, setRequestedId] = useState<BodyId | null>(null);

  const night = useMemo(() => findNight(site, now), [site, now]);
  const eveningTime = night && night.start > now ? getEveningTime(night) : null;
  const time = period === "evening" ? (eveningTime ?? now) : now;
  const sky = useMemo(() => computeSky(site, time), [site, time]);

  const visibleBodies = sky.bodies.filter(isVisible);
  const featuredBodies =
    filter === "all" ? selectHighlights(visibleBodies) : visibleBodies.filter(({ kind }) => kind === filter);
  const listedBodies = filter === "all" && isExpanded ? visibleBodies : featuredBodies;
  const selectedBody = listedBodies.find(({ id }) => id === requestedId) ?? listedBodies.at(0);
  const solarSystem = sky.bodies.filter(({ id }) => isSolarSystemBodyId(id));
  const hiddenSolarSystem = sort(
    solarSystem.filter((body) => !isVisible(body)),
    ({ visibility }) => visibility === "belowHorizon",
  );
  const chartBodies = [
    ...new Set([selectedBody, ...solarSystem.filter(isVisible), ...featuredBodies]),
  ].filter(isPresent);
  const nightCard = <NightCard site={site} night={night} />;
  const moonCard = <MoonCard site={site} />;
  const isListLong = listedBodies.length + hiddenSolarSystem.length > MAX_SHORT_LIST_LENGTH;
  const isMoonBelowChart = isTablet && (isListLong || night === null);

  return (
    <>
      <TwoPaneLayout
        primary={
          <>
            {eveningTime !== null && (
              <ChipGroup
                options={[
                  { value: "now", label: t("common.now") },
                  {
                    value: "evening",
                    label: t("sky.tonightAt", { time: display.formatTime(eveningTime, site.timezone) }),
                  },
                ]}
                selectedValue={period}
                onSelect={(value) => setPeriod(value)}
              />
            )}
            <SkyChart sky={sky} bodies={chartBodies} selectedId={selectedBody?.id} />
            {isTablet && nightCard}
            {isMoonBelowChart && moonCard}
          </>
        }
        secondary={
          <>
            <ChipGroup
              isScrollable={!isTablet}
              options={FILTERS.map((value) => ({ value, label: t(`sky.filters.${value}`) }))}
              selectedValue={filter}
              onSelect={(value) => setFilter(value)}
            />
            <Card>
              {listedBodies.map((body) => (
                <SiteBodyRow
                  key={body.id}
                  site={site}
                  sky={sky}
                  body={body}
                  isSelected={body === selectedBody}
                  onSelect={setRequestedId}
                />
              ))}
              {listedBodies.length === 0 && (
                <AppText variant="secondary">
                  {t(filter === "planet" ? "sky.list.noPlanets" : "sky.list.tooBright")}
                </AppText>
              )}
              {listedBodies.length === 0 && eveningTime !== null && period === "now" && (
                <Button
                  variant="secondary"
                  label={t("sky.list.showTonight")}
                  onPress={() => setPeriod("evening")}
                />
              )}
              {filter === "all" && listedBodies.length < visibleBodies.length && (
                <Button
                  variant="secondary"
                  label={t("sky.list.showAll", { total: visibleBodies.length })}
                  onPress={() => setIsExpanded(true)}
                />
              )}
            </Card>
            {!isTablet && nightCard}
            {!isMoonBelowChart && moonCard}
            {hiddenSolarSystem.length > 0 && (
              <Card title={t("sky.list.hidden")}>
                {hiddenSolarSystem.map((body) => (
                  <SiteBodyRow key={body.id} site={site} sky={sky} body={body} />
                ))}
              </Card>
            )}
          </>
        }
      />
      <View>
        <CreditLink label={t("sky.credit")} url={STAR_DATA_URL} />
        <CreditLink />
      </View>
    </>
  );
}
