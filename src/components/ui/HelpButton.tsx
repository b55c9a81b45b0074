import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { convertToPhrase, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { Sheet } from "./Sheet";

interface HelpButtonProps {
  /** Topics separated by a blank line. Each is a heading, a line break and a paragraph. */
  help: Phrase | string;
  variant?: "card" | "glass";
}

export function HelpButton({ help, variant }: HelpButtonProps): ReactNode {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const { text, spoken } = convertToPhrase(help);
  const spokenTopics = splitTopics(spoken);
  return (
    <>
      <IconButton icon="help" variant={variant} label={t("common.help")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t("common.help")} onClose={() => setIsOpen(false)}>
          {splitTopics(text).map(([heading, paragraph], index) => (
            <View key={heading} testID="help-topic" className="mb-1 gap-0.5">
              <AppText
                variant="headline"
                accessibilityRole="header"
                phrase={{ text: heading, spoken: spokenTopics[index][0] }}
              />
              <AppText
                color={colors.secondary}
                phrase={{ text: paragraph, spoken: spokenTopics[index][1] }}
              />
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

function splitTopics(help: string): string[][] {
  return help.split("\n\n").map((topic) => topic.split("\n"));
}
