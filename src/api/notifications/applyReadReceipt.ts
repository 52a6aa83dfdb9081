import type { ReadReceipt } from './readReceipts';
import type { InboxItem, InboxPage } from './types';

/** Returns `pages` as the server will once it has `receipt`. Applying it again changes nothing. */
export function applyReadReceipt(pages: InboxPage[], receipt: ReadReceipt): InboxPage[] {
  const unreadItems = pages.flatMap((page) => page.items).filter((item) => item.readAt === null);
  const coveredItems = unreadItems.filter((item) => isCovered(item, receipt));
  const remainingItems = unreadItems.filter((item) => !isCovered(item, receipt));

  // "Read all" also covers the older pages that are not loaded.
  const getUnreadCount = (studentId: string, serverCount: number) =>
    receipt.notificationId === null
      ? countByStudent(remainingItems, studentId)
      : Math.max(0, serverCount - countByStudent(coveredItems, studentId));

  return pages.map((page) => {
    const counts = Object.entries(page.unreadCounts).map(
      ([studentId, count]) => [studentId, getUnreadCount(studentId, count)] as const,
    );
    return {
      ...page,
      items: page.items.map((item) =>
        coveredItems.includes(item) ? { ...item, readAt: receipt.through } : item,
      ),
      unreadCounts: Object.fromEntries(counts),
      unreadCount: counts.reduce((total, [, count]) => total + count, 0),
    };
  });
}

function isCovered(item: InboxItem, { notificationId, through }: ReadReceipt): boolean {
  const isNamed = notificationId === null || notificationId === item.id;
  return isNamed && Date.parse(item.createdAt) <= Date.parse(through);
}

function countByStudent(items: InboxItem[], studentId: string): number {
  return items.filter((item) => item.studentId === studentId).length;
}
