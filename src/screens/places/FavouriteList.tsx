import { useState, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { Icon, IconButton } from "@/components/ui";
import { useLayout, useLocalization, useServices } from "@/contexts";
import { useAction } from "@/hooks";
import { colors, spacing } from "@/theme";
import type { Place } from "@/types";
import { IncrementalList, PlaceWeatherRow } from "../shared";
import { EditPlaceSheet, type MoveAction } from "./EditPlaceSheet";

interface FavouriteListProps {
  favourites: Place[];
  /** The enclosing scroll view, which scrolls when a row is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onSelect(placeId: string): void;
}

export function FavouriteList({ favourites, scrollRef, onSelect }: FavouriteListProps): ReactNode {
  const { t } = useLocalization();
  const { isTablet } = useLayout();
  const { runAction: saveOrder } = useAction(useServices().places.reorderFavourites);
  const [editedPlaceId, setEditedPlaceId] = useState<string | null>(null);
  const editedPlace = favourites.find((place) => place.id === editedPlaceId);
  const placeIds = favourites.map((place) => place.id);

  function movePlace(place: Place, targetIndex: number): void {
    const otherIds = placeIds.filter((id) => id !== place.id);
    saveOrder([...otherIds.slice(0, targetIndex), place.id, ...otherIds.slice(targetIndex)]);
    AccessibilityInfo.announceForAccessibility(
      t("places.moved", { name: place.name, position: targetIndex + 1, total: placeIds.length }),
    );
  }

  function listMoveActions(place: Place): MoveAction[] {
    const index = placeIds.indexOf(place.id);
    const moves = [
      { name: "moveUp", targetIndex: index - 1 },
      { name: "moveDown", targetIndex: index + 1 },
    ] as const;
    return moves
      .filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < placeIds.length)
      .map(({ name, targetIndex }) => ({
        name,
        label: t(`places.${name}`),
        onPress: () => movePlace(place, targetIndex),
      }));
  }

  function renderRow({ item: place }: { item: Place }): ReactNode {
    const moveActions = listMoveActions(place);
    return (
      <PlaceWeatherRow
        place={place}
        hasNextDays={isTablet}
        onPress={() => onSelect(place.id)}
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        leading={
          <Sortable.Handle>
            <View testID="drag-handle" className="h-20 w-11 items-center justify-center">
              <Icon name="drag-vertical" color={colors.secondary} />
            </View>
          </Sortable.Handle>
        }
        trailing={
          <IconButton
            icon="dots-vertical"
            variant="plain"
            label={t("places.edit.open", { name: place.name })}
            onPress={() => setEditedPlaceId(place.id)}
          />
        }
      />
    );
  }

  return (
    <>
      <IncrementalList items={favourites}>
        {(mountedFavourites) => (
          <Sortable.Grid
            customHandle
            data={mountedFavourites}
            columns={isTablet ? 2 : 1}
            rowGap={spacing.gap}
            columnGap={spacing.gap}
            activeItemScale={1.03}
            dragActivationDelay={80}
            scrollableRef={scrollRef}
            renderItem={renderRow}
            onDragEnd={({ data }) => saveOrder(data.map((place) => place.id))}
          />
        )}
      </IncrementalList>
      {editedPlace && (
        <EditPlaceSheet
          place={editedPlace}
          moveActions={listMoveActions(editedPlace)}
          onClose={() => setEditedPlaceId(null)}
        />
      )}
    </>
  );
}
