import { useEffect, useState, type ReactNode } from "react";

/** About one screen of place rows. */
const INITIAL_ITEM_COUNT = 6;

interface IncrementalListProps<Item> {
  items: Item[];
  initialItemCount?: number;
  children(mountedItems: Item[]): ReactNode;
}

/**
 * Renders the first items, then one more after each frame, so that mounting a long list blocks none.
 * It is a component and not a hook, so that a step does not render its parent and the earlier items again.
 */
export function IncrementalList<Item>({
  items,
  initialItemCount = INITIAL_ITEM_COUNT,
  children,
}: IncrementalListProps<Item>): ReactNode {
  const [itemCount, setItemCount] = useState(initialItemCount);

  useEffect(() => {
    if (itemCount >= items.length) return undefined;
    const frameId = requestAnimationFrame(() => setItemCount(itemCount + 1));
    return () => cancelAnimationFrame(frameId);
  }, [itemCount, items.length]);

  return children(items.slice(0, itemCount));
}
