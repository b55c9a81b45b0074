import type { ReactNode } from "react";
import { convertToPhrase, joinSentences, type Phrase } from "@/i18n";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { SpokenGroup } from "./SpokenGroup";

interface ValueTileProps {
  title: string;
  value: Phrase | string;
  detail: Phrase | string;
  detailColor: string;
}

/** One fact as a cell of a `Grid`: "Warmest year", "2022", "20.7°". */
export function ValueTile({ title, value, detail, detailColor }: ValueTileProps): ReactNode {
  return (
    <Card isStretched>
      <SpokenGroup
        className="grow"
        label={joinSentences([title, value, detail].map((part) => convertToPhrase(part).spoken))}
      >
        {/* The title takes the spare height, so that the values of a row line up. */}
        <AppText variant="secondary" className="grow">
          {title}
        </AppText>
        <AppText variant="value" phrase={value} />
        <AppText color={detailColor} phrase={detail} />
      </SpokenGroup>
    </Card>
  );
}
