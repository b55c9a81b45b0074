import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { getSpellEndDate, isWarmSpell, type Normals, type Spell, type SpellKind } from "@/domain/climate";
import { joinSentences } from "@/i18n";
import { AppText, Touchable } from "../../ui";
import { describeDateRange } from "../describeDateRange";
import { SPELL_COLORS } from "./spellColors";

interface SpellRowProps {
  kind: SpellKind;
  spell: Spell;
  normals: Normals;
  onPress(): void;
}

export function SpellRow({ kind, spell, normals, onPress }: SpellRowProps): ReactNode {
  const localization = useLocalization();
  const { t, buildPhrase } = localization;
  const { isCompact } = useLayout();
  const { startDate, dayCount, peakC } = spell;
  const name = t(
    kind === "heatWave" && isWarmSpell(spell, normals)
      ? "useful.waves.warmSpell"
      : `useful.waves.${kind}.name`,
  );
  const dates = describeDateRange({ startDate, endDate: getSpellEndDate(spell) }, localization);
  const duration = t("history.dayCount", { count: dayCount });
  const peak = buildPhrase((formatter) => formatter.formatTemperature(peakC, { decimalCount: 1 }));
  const peakName = t(kind === "heatWave" ? "common.high" : "common.low");
  return (
    <Touchable
      accessibilityLabel={joinSentences([
        name,
        dates.spoken,
        duration,
        peakC !== null && t("useful.point", { name: peakName, value: peak.spoken }),
      ])}
      onPress={() => onPress()}
      className={`rounded-xl bg-raised px-3 py-2 ${isCompact ? "" : "flex-row items-center gap-3"}`}
    >
      <View className={isCompact ? undefined : "flex-1"}>
        <AppText weight="medium">{dates.text}</AppText>
        <AppText variant="label">{`${duration} · ${name}`}</AppText>
      </View>
      {peakC !== null && (
        <AppText variant="headline" color={SPELL_COLORS[kind]}>
          {peak.text}
        </AppText>
      )}
    </Touchable>
  );
}
