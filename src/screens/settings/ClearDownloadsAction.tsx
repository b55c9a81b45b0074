import type { ComponentProps, ReactNode } from "react";
import { useLocalization, useServices, useShowToast } from "@/contexts";
import { ConfirmedAction } from "./ConfirmedAction";

interface ClearDownloadsActionProps extends Pick<
  ComponentProps<typeof ConfirmedAction>,
  "title" | "renderButton"
> {
  /** Without it, the downloads of every site are cleared. */
  siteId?: string;
}

export function ClearDownloadsAction({ siteId, ...actionProps }: ClearDownloadsActionProps): ReactNode {
  const { t } = useLocalization();
  const { userData } = useServices();
  const showToast = useShowToast();

  async function clearDownloads(): Promise<void> {
    await userData.clearDownloadedData(siteId);
    showToast(t("settings.storage.clear.done"));
  }

  return (
    <ConfirmedAction
      {...actionProps}
      message={t("settings.storage.clear.message")}
      confirmLabel={t("settings.storage.clear.confirm")}
      operation={clearDownloads}
    />
  );
}
