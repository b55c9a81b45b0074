import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { Button, Confirmation, Divider, Grid, Sheet, TextField } from "@/components/ui";
import { useLayout, useLocalization, useServices } from "@/contexts";
import { useAction } from "@/hooks";
import { describeError } from "@/services";
import type { Place } from "@/types";

export interface MoveAction {
  name: "moveUp" | "moveDown";
  label: string;
  onPress(): void;
}

interface EditPlaceSheetProps {
  place: Place;
  moveActions: MoveAction[];
  onClose(): void;
}

export function EditPlaceSheet({ place, moveActions, onClose }: EditPlaceSheetProps): ReactNode {
  const { t } = useLocalization();
  const { isCompact } = useLayout();
  const { places } = useServices();
  const [name, setName] = useState(place.name);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { runAction: deletePlace } = useAction(places.deletePlace);
  const renaming = useMutation({ mutationFn: () => places.renamePlace(place.id, name), onSuccess: onClose });

  if (isConfirmingDeletion) {
    return (
      <Sheet title={t("places.edit.deleteTitle", { name: place.name })} onClose={onClose}>
        <Confirmation
          message={t("places.edit.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={() => deletePlace(place.id)}
          onClose={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={place.name} onClose={onClose}>
      <TextField
        label={t("places.edit.name")}
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => renaming.mutate()}
        returnKeyType="done"
        errorMessage={renaming.error && describeError(renaming.error, t)}
      />
      <Button label={t("common.save")} onPress={renaming.mutate} />
      <Divider />
      {moveActions.length > 0 && (
        <Grid columnCount={isCompact ? 1 : moveActions.length}>
          {moveActions.map((action) => (
            <Button
              key={action.name}
              variant="secondary"
              icon={action.name === "moveUp" ? "arrow-up" : "arrow-down"}
              label={action.label}
              onPress={action.onPress}
            />
          ))}
        </Grid>
      )}
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t("places.edit.delete")}
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </Sheet>
  );
}
