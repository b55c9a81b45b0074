import { range } from "d3-array";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { CALENDAR_DAY_COUNT, getCalendarIndex, type Spell } from "@/domain/climate";
import { colors } from "@/theme";
import { listMonthInitials } from "../../history";
import { AppText, Icon, SpokenGroup, Touchable } from "../../ui";

/** Column widths at text size 1. */
const YEAR_WIDTH = 48;
const COUNT_WIDTH = 44;

interface SpellYearRowProps {
  year: number;
  spells: Spell[];
  spokenLabel: string;
  color: string;
  isExpanded: boolean;
  onPress(): void;
  /** Shown while the row is expanded. */
  children: ReactNode;
}

/** A year as a strip from January to December, with its spells marked. */
export function SpellYearRow({
  year,
  spells,
  spokenLabel,
  color,
  isExpanded,
  onPress,
  children,
}: SpellYearRowProps): ReactNode {
  const { textScale } = useLayout();
  const hasSpells = spells.length > 0;
  const cells = (
    <>
      <AppText weight={isExpanded ? "semiBold" : "regular"} style={{ width: YEAR_WIDTH * textScale }}>
        {year}
      </AppText>
      <View className="h-3.5 flex-1 overflow-hidden rounded bg-raised">
        {spells.map(({ startDate, dayCount }) => (
          <View
            key={startDate}
            className="absolute h-full min-w-[3px] rounded-sm"
            style={{
              left: `${(getCalendarIndex(startDate) / CALENDAR_DAY_COUNT) * 100}%`,
              width: `${(dayCount / CALENDAR_DAY_COUNT) * 100}%`,
              backgroundColor: color,
            }}
          />
        ))}
      </View>
      <View className="flex-row items-center justify-end" style={{ width: COUNT_WIDTH * textScale }}>
        <AppText weight="medium">{spells.length}</AppText>
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          size={18}
          color={hasSpells ? colors.caption : colors.transparent}
        />
      </View>
    </>
  );
  if (!hasSpells) {
    return (
      <SpokenGroup label={spokenLabel} className="min-h-11 flex-row items-center">
        {cells}
      </SpokenGroup>
    );
  }
  return (
    <View>
      <Touchable
        accessibilityLabel={spokenLabel}
        aria-expanded={isExpanded}
        onPress={() => onPress()}
        className="flex-row items-center"
      >
        {cells}
      </Touchable>
      {isExpanded && <View className="gap-1 pb-3">{children}</View>}
    </View>
  );
}

/** The initials of the months, aligned with the strips. */
export function MonthScale(): ReactNode {
  const initials = listMonthInitials(useLocalization());
  const { textScale } = useLayout();
  const isQuarterly = useLayout().isNarrow;
  return (
    <View
      aria-hidden
      className="-mb-3 flex-row"
      style={{ marginLeft: YEAR_WIDTH * textScale, marginRight: COUNT_WIDTH * textScale }}
    >
      {range(0, 12, isQuarterly ? 3 : 1).map((monthIndex) => (
        <AppText key={monthIndex} variant="caption" className={isQuarterly ? "flex-1" : "flex-1 text-center"}>
          {initials[monthIndex]}
        </AppText>
      ))}
    </View>
  );
}
