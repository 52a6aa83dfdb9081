import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InboxItem } from '../../api/notifications/types';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { radii, spacing } from '../../config/spacing';
import { useLinkedStudents } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useStudentLabels } from '../../hooks/useStudentLabels';
import { useTheme } from '../../hooks/useTheme';
import { getZonedDateTime } from '../../utils/dates';
import { getItemAppearance } from './notificationAppearance';

interface NotificationRowProps {
  item: InboxItem;
  timeLabel: string;
  /** True in a list that mixes students. */
  hasStudentLabel: boolean;
}

export function NotificationRow({ item, timeLabel, hasStudentLabel }: NotificationRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { joinDetails } = useFormat();
  const { getShortLabel } = useStudentLabels();
  const openNotification = useOpenNotification();
  const student = useLinkedStudents().find(({ id }) => id === item.studentId);

  const isUnread = item.readAt === null;
  const arrivalDate = getZonedDateTime(item.createdAt, student?.teacher.timeZone).date;
  // The detail of an attendance record is its date, which matters only if it was entered later.
  const detail = item.type === 'attendance' && item.date === arrivalDate ? null : item.detail;
  const footer = joinDetails([hasStudentLabel && student && getShortLabel(student), timeLabel]);
  const spokenParts = [isUnread && t('notifications.unread'), item.title, detail, footer];

  return (
    <ListRow
      title={item.title}
      titleWeight={isUnread ? 'semibold' : 'regular'}
      subtitle={detail}
      leading={<IconTile {...getItemAppearance(item)} />}
      trailing={isUnread && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
      accessibilityLabel={spokenParts.filter(Boolean).join(t('common.listSeparator'))}
      onPress={() => openNotification(item)}
      testID="notification"
    >
      <AppText variant="label" weight="regular" color="textSecondary" style={styles.footer}>
        {footer}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  footer: { marginTop: spacing.xs / 2 },
});
