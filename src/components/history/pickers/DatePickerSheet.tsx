import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import type { IsoDate } from "@/types";
import { Sheet } from "../../ui";
import { DatePicker, type DatePickerProps } from "./DatePicker";

interface DatePickerSheetProps extends DatePickerProps {
  /** Also called after a selection. */
  onClose(): void;
}

export function DatePickerSheet({ onSelect, onClose, ...pickerProps }: DatePickerSheetProps): ReactNode {
  const { t } = useLocalization();

  function handleSelect(date: IsoDate): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet title={t(`history.picker.${pickerProps.precision}`)} onClose={onClose}>
      <DatePicker {...pickerProps} onSelect={handleSelect} />
    </Sheet>
  );
}
