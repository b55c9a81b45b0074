import { useState, type ReactNode } from "react";
import { useLocalization, useNow } from "@/contexts";
import type { ImportPreview } from "@/services/user-data";
import { colors } from "@/theme";
import { AppText, Banner, Button, ListRow, RowList, Sheet, SwitchRow } from "../ui";

const COUNTED_ADDITIONS = [
  { field: "extendedSiteCount", icon: "bullseye", iconColor: colors.green },
  { field: "newLocationCount", icon: "map-marker-path", iconColor: colors.cyan },
  { field: "otherRecordCount", icon: "tshirt-crew-outline", iconColor: colors.amber },
] as const;

interface ImportPreviewSheetProps {
  preview: ImportPreview;
  onConfirm(shouldRestoreSettings: boolean): void;
  onClose(): void;
}

/** Says what a file will add, before anything changes. */
export function ImportPreviewSheet({ preview, onConfirm, onClose }: ImportPreviewSheetProps): ReactNode {
  const { t, display, buildPhrase } = useLocalization();
  const ageMs = useNow() - preview.exportedAt;
  const { newFavouriteNames, hasDifferentSettings, isRestore } = preview;
  const [shouldRestoreSettings, setShouldRestoreSettings] = useState(hasDifferentSettings && isRestore);
  const additions = COUNTED_ADDITIONS.filter(({ field }) => preview[field] > 0);
  const hasAdditions = newFavouriteNames.length > 0 || additions.length > 0;

  return (
    <Sheet title={t("settings.backup.preview.title")} onClose={onClose}>
      <AppText
        color={colors.secondary}
        phrase={buildPhrase((formatter) =>
          t("settings.backup.preview.age", { age: formatter.formatAge(ageMs) }),
        )}
      />
      {!hasAdditions && (
        <Banner
          icon="check-circle-outline"
          iconColor={colors.green}
          message={t("settings.backup.preview.nothingNew")}
        />
      )}
      <RowList>
        {newFavouriteNames.length > 0 && (
          <ListRow
            icon="map-marker-plus-outline"
            title={t("settings.backup.preview.newFavouriteCount", { count: newFavouriteNames.length })}
            subtitle={display.formatList(newFavouriteNames)}
          />
        )}
        {additions.map(({ field, ...iconProps }) => (
          <ListRow
            key={field}
            {...iconProps}
            title={t(`settings.backup.preview.${field}`, { count: preview[field] })}
          />
        ))}
        {hasDifferentSettings && (
          <SwitchRow
            icon="tune-variant"
            iconColor={colors.violet}
            title={t("settings.backup.preview.settings")}
            subtitle={t("settings.backup.preview.settingsDetail")}
            isOn={shouldRestoreSettings}
            onChange={setShouldRestoreSettings}
          />
        )}
      </RowList>
      <Button
        label={t("settings.backup.preview.confirm")}
        isDisabled={!hasAdditions && !shouldRestoreSettings}
        onPress={() => onConfirm(shouldRestoreSettings)}
      />
      <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
