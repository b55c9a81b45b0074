import type { ReactNode } from "react";
import { ComfortMeter } from "@/components/settings";
import { AppText, Button, Card } from "@/components/ui";
import { useLocalization, useServices, useSettings } from "@/contexts";
import { useAction } from "@/hooks";
import { describeComfortOffset } from "@/i18n/describeComfortOffset";

/** What the clothing feedback has taught the app. */
export function ComfortCard(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { comfortOffsetC } = useSettings();
  const reset = useAction(useServices().clothing.resetComfortOffset);
  return (
    <Card title={t("settings.comfort.title")}>
      <AppText variant="secondary" phrase={describeComfortOffset(comfortOffsetC, localization)} />
      <ComfortMeter offsetC={comfortOffsetC} />
      {comfortOffsetC !== 0 && (
        <Button
          variant="secondary"
          icon="restore"
          label={t("settings.comfort.reset")}
          onPress={reset.runAction}
        />
      )}
    </Card>
  );
}
