/**
 * Sorts `items` by `savedOrder`, whose unknown ids are ignored. Items that it
 * omits follow in their given order.
 */
export function sortMenuItems<Item extends { readonly id: string }>(
  items: readonly Item[],
  savedOrder: readonly string[]
): Item[] {
  const order = [...savedOrder, ...items.map(({ id }) => id)];
  return [...items].sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id));
}

/** Returns `order` with the id at `fromIndex` moved to `toIndex`. */
export function moveMenuItem(
  order: readonly string[],
  { fromIndex, toIndex }: { fromIndex: number; toIndex: number }
): string[] {
  const updatedOrder = [...order];
  const movedIds = updatedOrder.splice(fromIndex, 1);
  updatedOrder.splice(toIndex, 0, ...movedIds);
  return updatedOrder;
}
