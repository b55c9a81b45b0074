import type { ReactNode } from "react";
import { Linking } from "react-native";
import type { Credit } from "@/config/credits";
import { useLocalization } from "@/contexts";
import { joinSentences } from "@/i18n";
import { colors } from "@/theme";
import { Icon, ListRow, RowList } from "../ui";

interface CreditListProps {
  credits: readonly Credit[];
}

export function CreditList({ credits }: CreditListProps): ReactNode {
  const { t } = useLocalization();
  return (
    <RowList>
      {credits.map(({ id, name, licence, url }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={joinSentences([t(`settings.about.credits.${id}`), licence])}
          trailing={<Icon name="open-in-new" size={18} color={colors.caption} />}
          onPress={() => void Linking.openURL(url)}
        />
      ))}
    </RowList>
  );
}
