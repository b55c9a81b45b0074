import type { ReactNode } from "react";
import { View } from "react-native";
import { joinSentences, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText, SpokenGroup } from "../ui";

interface RecipientRowProps {
  purpose: string;
  sentData: string;
  contact?: { host: string; lastContact: Phrase; hasBeenContacted: boolean };
}

/** One service that receives something: why, what, and when it was last contacted. */
export function RecipientRow({ purpose, sentData, contact }: RecipientRowProps): ReactNode {
  return (
    <SpokenGroup
      label={joinSentences([purpose, sentData, contact?.host, contact?.lastContact.spoken])}
      className="gap-0.5 py-3"
    >
      <AppText weight="medium">{purpose}</AppText>
      <AppText variant="label">{sentData}</AppText>
      {contact && (
        <View className="mt-1">
          <AppText variant="caption">{contact.host}</AppText>
          <AppText
            variant="caption"
            color={contact.hasBeenContacted ? colors.green : colors.caption}
            phrase={contact.lastContact}
          />
        </View>
      )}
    </SpokenGroup>
  );
}
