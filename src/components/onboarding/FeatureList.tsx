import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { colors } from "@/theme";
import { ListRow } from "../ui";

const FEATURES = {
  clothing: { icon: "tshirt-crew-outline", iconColor: colors.amber },
  reliability: { icon: "bullseye", iconColor: colors.green },
  free: { icon: "shield-check-outline", iconColor: colors.violet },
  travel: { icon: "navigation-variant-outline", iconColor: colors.blue },
  rounded: { icon: "map-marker-radius-outline", iconColor: colors.green },
  foreground: { icon: "eye-off-outline", iconColor: colors.violet },
} as const;

interface FeatureListProps {
  featureNames: (keyof typeof FEATURES)[];
}

export function FeatureList({ featureNames }: FeatureListProps): ReactNode {
  const { t } = useLocalization();
  return (
    <View>
      {featureNames.map((name) => (
        <ListRow
          key={name}
          {...FEATURES[name]}
          title={t(`onboarding.features.${name}.title`)}
          subtitle={t(`onboarding.features.${name}.subtitle`)}
        />
      ))}
    </View>
  );
}
