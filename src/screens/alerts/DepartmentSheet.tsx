import { useState, type ReactNode } from "react";
import { AppText, Icon, RowList, Sheet, TextField, Touchable } from "@/components/ui";
import { useLocalization, useServices } from "@/contexts";
import { searchDepartments } from "@/domain/warnings";
import { useAction } from "@/hooks";
import { colors } from "@/theme";
import type { Site } from "@/types";

interface DepartmentSheetProps {
  site: Site;
  selectedCode?: string;
  /** Called after a choice too. */
  onClose(): void;
}

export function DepartmentSheet({ site, selectedCode, onClose }: DepartmentSheetProps): ReactNode {
  const { t } = useLocalization();
  const { refresh, warnings } = useServices();
  const [query, setQuery] = useState("");
  const departments = searchDepartments(query);
  const { runAction: chooseDepartment } = useAction(async (code: string) => {
    onClose();
    await warnings.chooseDepartment(site.id, code);
    await refresh.runTask("warnings", site, { isForced: true });
  });

  return (
    <Sheet isFullHeight title={t("alerts.department.title")} onClose={onClose}>
      <TextField
        isSearch
        label={t("alerts.department.search")}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      {departments.length === 0 && (
        <AppText variant="secondary" className="py-4 text-center">
          {t("alerts.department.empty")}
        </AppText>
      )}
      <RowList>
        {departments.map(({ code, name }) => (
          <Touchable
            key={code}
            accessibilityLabel={`${name}, ${code}`}
            aria-selected={code === selectedCode}
            onPress={() => chooseDepartment(code)}
            className="flex-row items-center gap-3 py-3"
          >
            <AppText weight="medium" color={colors.secondary} phrase={code} className="min-w-7" />
            <AppText phrase={name} className="flex-1" />
            {code === selectedCode && <Icon name="check" color={colors.green} />}
          </Touchable>
        ))}
      </RowList>
    </Sheet>
  );
}
