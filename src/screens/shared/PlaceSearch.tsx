import { useState, type ReactNode } from "react";
import {
  Card,
  CreditLink,
  IconBadge,
  IconButton,
  ListRow,
  RowList,
  SkeletonCard,
  StateCard,
  TextField,
} from "@/components/ui";
import { MIN_SEARCH_LENGTH } from "@/config";
import { useLocalization } from "@/contexts";
import { normalizeText } from "@/domain/places";
import { useIsOnline, usePlaceSearch } from "@/hooks";
import { colors } from "@/theme";
import type { GeocodingResult } from "@/types";
import { LoadFailureCard } from "./LoadFailureCard";
import { PlacesOfflineBanner } from "./OfflineBanner";

interface PlaceSearchProps {
  onSelect(result: GeocodingResult): void;
  /** Shown below the field while it holds no query. */
  children: ReactNode;
}

export function PlaceSearch({ onSelect, children }: PlaceSearchProps): ReactNode {
  const { t } = useLocalization();
  const isOnline = useIsOnline();
  const [text, setText] = useState("");
  const hasQuery = isOnline && normalizeText(text).length >= MIN_SEARCH_LENGTH;
  return (
    <>
      <TextField
        isSearch
        label={t("places.search.label")}
        value={text}
        onChangeText={setText}
        editable={isOnline}
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="search"
        accessory={
          text !== "" && (
            <IconButton
              icon="close"
              variant="plain"
              label={t("places.search.clear")}
              onPress={() => setText("")}
            />
          )
        }
      />
      {!isOnline && <PlacesOfflineBanner />}
      {hasQuery ? <SearchResults text={text} onSelect={onSelect} /> : children}
    </>
  );
}

interface SearchResultsProps extends Pick<PlaceSearchProps, "onSelect"> {
  text: string;
}

function SearchResults({ text, onSelect }: SearchResultsProps): ReactNode {
  const { t } = useLocalization();
  const { results, error, retrySearch } = usePlaceSearch(text);

  if (error) return <LoadFailureCard title={t("places.search.failed")} error={error} onRetry={retrySearch} />;
  if (!results) return <SkeletonCard height={140} />;
  if (results.length === 0) {
    return (
      <StateCard
        illustration={<IconBadge name="map-search-outline" color={colors.blue} />}
        title={t("places.search.noResults", { query: normalizeText(text) })}
        message={t("places.search.noResultsHint")}
      />
    );
  }
  return (
    <>
      <Card>
        <RowList>
          {results.map((result, index) => (
            <ListRow
              key={index}
              icon="map-marker-outline"
              title={result.name}
              subtitle={[...new Set([result.district, result.region, result.countryName])]
                .filter((part) => part && part !== result.name)
                .join(", ")}
              onPress={() => onSelect(result)}
            />
          ))}
        </RowList>
      </Card>
      <CreditLink label={t("places.search.credit")} />
    </>
  );
}
