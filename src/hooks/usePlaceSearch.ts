import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { MIN_SEARCH_LENGTH } from "@/config";
import { useLocalization, useServices } from "@/contexts";
import { normalizeText } from "@/domain/places";
import { searchPlaces } from "@/services/places";
import type { GeocodingResult } from "@/types";
import { useIsOnline } from "./useIsOnline";

const SEARCH_DEBOUNCE_MS = 300;

interface PlaceSearchState {
  /** Undefined until the first search of this text input has answered. */
  results: GeocodingResult[] | undefined;
  error: Error | null;
  retrySearch(): void;
}

export function usePlaceSearch(text: string): PlaceSearchState {
  const { http } = useServices();
  const { language } = useLocalization();
  const isOnline = useIsOnline();
  const [query, setQuery] = useState("");

  useEffect(() => {
    const timer = setTimeout(() => setQuery(normalizeText(text)), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const { data, error, refetch } = useQuery({
    queryKey: ["placeSearch", query, language],
    queryFn: ({ signal }) => searchPlaces(http, query, language, signal),
    enabled: isOnline && query.length >= MIN_SEARCH_LENGTH,
    // Earlier matches stay while the user types on, but an earlier "no results" does not.
    placeholderData: (previousResults) => (previousResults?.length ? previousResults : undefined),
  });
  return { results: data, error, retrySearch: () => void refetch() };
}
