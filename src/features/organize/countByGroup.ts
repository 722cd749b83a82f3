/** Counts the items outside the trash by the id of their folder or category. */
export function countByGroup<TItem extends { deletedAt: number | null }>(
  items: readonly TItem[],
  getGroupId: (item: TItem) => string | null,
): Map<string | null, number> {
  const countByGroupId = new Map<string | null, number>();
  for (const item of items) {
    if (item.deletedAt !== null) continue;
    const groupId = getGroupId(item);
    countByGroupId.set(groupId, (countByGroupId.get(groupId) ?? 0) + 1);
  }
  return countByGroupId;
}
