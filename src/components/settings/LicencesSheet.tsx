import { useState, type ReactNode } from "react";
import licences from "@/config/licences.generated.json";
import { useLocalization } from "@/contexts";
import { colors } from "@/theme";
import { AppText, Icon, ListRow, RowList, Sheet } from "../ui";

interface LicencesSheetProps {
  onClose(): void;
}

export function LicencesSheet({ onClose }: LicencesSheetProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Sheet title={t("settings.about.licences")} onClose={onClose} isFullHeight>
      <RowList>
        {licences.libraries.map(({ name, licence, noticeIndex }) => (
          <LibraryRow key={name} name={name} licence={licence} notice={licences.notices[noticeIndex]} />
        ))}
      </RowList>
    </Sheet>
  );
}

interface LibraryRowProps {
  name: string;
  licence: string;
  /** Empty when the package has no licence file. */
  notice: string;
}

function LibraryRow({ name, licence, notice }: LibraryRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (notice === "") return <ListRow title={name} subtitle={licence} />;
  return (
    <>
      <ListRow
        title={name}
        subtitle={licence}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color={colors.caption} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText variant="caption" accessibilityLanguage="en" className="pb-3">
          {notice}
        </AppText>
      )}
    </>
  );
}
