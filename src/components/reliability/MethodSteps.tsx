import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { colors } from "@/theme";
import { ListRow, RowList } from "../ui";

const STEPS = [
  { name: "save", icon: "calendar-check-outline", iconColor: colors.green },
  { name: "compare", icon: "thermometer-check", iconColor: colors.blue },
  { name: "correct", icon: "target", iconColor: colors.coral },
] as const;

interface MethodStepsProps {
  hasSubtitles?: boolean;
}

/** Says what the app is doing while it has no score to show. */
export function MethodSteps({ hasSubtitles }: MethodStepsProps): ReactNode {
  const { t } = useLocalization();
  return (
    <RowList>
      {STEPS.map(({ name, ...iconProps }) => (
        <ListRow
          key={name}
          {...iconProps}
          title={t(`reliability.method.${name}.title`)}
          subtitle={hasSubtitles ? t(`reliability.method.${name}.message`) : undefined}
        />
      ))}
    </RowList>
  );
}
