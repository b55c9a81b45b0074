import { useState, type ReactNode } from "react";
import { Touchable } from "@/components/ui";
import { useLocalization } from "@/contexts";
import { PlaceSwitcherSheet } from "./PlaceSwitcherSheet";

interface PlaceSwitcherButtonProps {
  placeName: string;
  className: string;
  children: ReactNode;
}

export function PlaceSwitcherButton({ placeName, className, children }: PlaceSwitcherButtonProps): ReactNode {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={t("places.switcher.open", { name: placeName })}
        onPress={() => setIsOpen(true)}
        className={className}
      >
        {children}
      </Touchable>
      {isOpen && <PlaceSwitcherSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
