import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InboxItem } from '../../api/notifications/types';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { radii, spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useTheme } from '../../hooks/useTheme';
import { getItemAppearance } from './notificationAppearance';

interface NotificationRowProps {
  item: InboxItem;
  description: string;
  timeLabel: string;
}

export function NotificationRow({ item, description, timeLabel }: NotificationRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { joinDetails } = useFormat();
  const openNotification = useOpenNotification();
  const isUnread = item.readAt === null;
  const spokenParts = [isUnread && t('notifications.unread'), item.title, description, timeLabel];

  return (
    <ListRow
      title={item.title}
      titleWeight={isUnread ? 'semibold' : 'regular'}
      subtitle={joinDetails([description, timeLabel])}
      leading={<IconTile {...getItemAppearance(item)} />}
      trailing={isUnread && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
      accessibilityLabel={spokenParts.filter(Boolean).join(t('common.listSeparator'))}
      onPress={() => openNotification(item)}
      testID="notification"
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
