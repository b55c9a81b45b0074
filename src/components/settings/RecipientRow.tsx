import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/contexts";
import { joinSentences, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText, IconBadge, SpokenGroup, type IconName } from "../ui";

interface RecipientRowProps {
  icon: IconName;
  iconColor: string;
  purpose: string;
  sentData: string;
  contact?: { host: string; lastContact: Phrase; hasBeenContacted: boolean };
}

/** One service that receives something: why, what, and when it was last contacted. */
export function RecipientRow({ icon, iconColor, purpose, sentData, contact }: RecipientRowProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <SpokenGroup
      label={joinSentences([purpose, sentData, contact?.host, contact?.lastContact.spoken])}
      className="flex-row gap-3 py-3"
    >
      {!isCompact && <IconBadge name={icon} color={iconColor} />}
      <View className="flex-1">
        <AppText weight="medium">{purpose}</AppText>
        <AppText variant="label">{sentData}</AppText>
        {contact && (
          <View className="mt-1.5">
            <AppText variant="caption">{contact.host}</AppText>
            <AppText
              variant="caption"
              color={contact.hasBeenContacted ? colors.green : colors.caption}
              phrase={contact.lastContact}
            />
          </View>
        )}
      </View>
    </SpokenGroup>
  );
}
