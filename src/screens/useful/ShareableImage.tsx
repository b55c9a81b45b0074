import { useMutation } from "@tanstack/react-query";
import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, Button } from "@/components/ui";
import { useLocalization, useServices } from "@/contexts";
import { colors } from "@/theme";

interface ShareableImageProps {
  /** The image. */
  children: ReactNode;
}

/** Previews an image above the button that shares it. A failure is shown inline, because a sheet covers toasts. */
export function ShareableImage({ children }: ShareableImageProps): ReactNode {
  const { t } = useLocalization();
  const { imageSharing } = useServices().adapters;
  const imageRef = useRef<View>(null);
  const sharing = useMutation({ mutationFn: (view: View) => imageSharing.shareViewAsImage(view) });
  return (
    <View className="w-full max-w-[420px] grow gap-3 self-center">
      <View className="grow overflow-hidden rounded-card border border-line">
        <View ref={imageRef} collapsable={false} className="grow">
          {children}
        </View>
      </View>
      {sharing.isError && (
        <AppText variant="secondary" color={colors.red} accessibilityRole="alert" className="text-center">
          {t("useful.share.failed")}
        </AppText>
      )}
      <Button
        icon="share-variant-outline"
        label={t("useful.share.action")}
        isBusy={sharing.isPending}
        onPress={() => imageRef.current && sharing.mutate(imageRef.current)}
      />
    </View>
  );
}
