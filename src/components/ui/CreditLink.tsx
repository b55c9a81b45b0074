import type { ReactNode } from "react";
import { Linking } from "react-native";
import { OPEN_METEO_LICENCE_URL } from "@/config";
import { useLocalization } from "@/contexts";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface CreditLinkProps {
  label?: string;
  url?: string;
}

/** Credits a data source, Open-Meteo by default, whose licence requires a link beside its data. */
export function CreditLink({ label, url = OPEN_METEO_LICENCE_URL }: CreditLinkProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Touchable
      accessibilityRole="link"
      onPress={() => void Linking.openURL(url)}
      className="max-w-full justify-center self-center px-2"
    >
      <AppText variant="caption" className="text-center underline">
        {label ?? t("common.credit")}
      </AppText>
    </Touchable>
  );
}
