import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InboxItem } from '../../api/notifications/types';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { radii, spacing } from '../../config/spacing';
import { useLinkedStudents } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useStudentLabels } from '../../hooks/useStudentLabels';
import { useTheme } from '../../hooks/useTheme';
import { getZonedDateTime } from '../../utils/dates';
import { getItemAppearance } from './notificationAppearance';

interface NotificationRowProps {
  item: InboxItem;
  timeLabel: string;
  /** True in the inbox, which lists the items of every enrolment. */
  hasEnrolmentLabel?: boolean;
}

export const NotificationRow = memo(function NotificationRow({
  item,
  timeLabel,
  hasEnrolmentLabel,
}: NotificationRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { joinDetails } = useFormat();
  const { getShortLabel } = useStudentLabels();
  const openNotification = useOpenNotification();
  const student = useLinkedStudents().find(({ id }) => id === item.studentId);

  function getContext(): string {
    const arrivalDate = student && getZonedDateTime(item.createdAt, student.teacher.timeZone).date;
    // The detail of an attendance record is its date, which matters only if it was entered later.
    const detail = item.type === 'attendance' && item.date === arrivalDate ? '' : item.detail;
    if (!hasEnrolmentLabel || !student) return detail;
    const isChildNamedInTitle = item.type === 'attendance' || item.type === 'grade';
    return isChildNamedInTitle
      ? joinDetails([student.teacher.subject, detail])
      : getShortLabel(student);
  }

  const context = getContext();
  const isUnread = item.readAt === null;
  const spokenParts = [isUnread && t('notifications.unread'), item.title, context, timeLabel];

  return (
    <ListRow
      title={item.title}
      titleWeight={isUnread ? 'semibold' : 'regular'}
      leading={<IconTile {...getItemAppearance(item)} />}
      trailing={isUnread && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => openNotification(item)}
      testID="notification"
    >
      <ContextLine context={context} timeLabel={timeLabel} />
    </ListRow>
  );
});

/** Truncates `context`, never `timeLabel`. With large text, each has lines of its own. */
function ContextLine({ context, timeLabel }: { context: string; timeLabel: string }) {
  const isSingleLine = !useIsLargeText();
  const captionProps = { variant: 'caption', color: 'textSecondary' } as const;

  return (
    <View style={isSingleLine && styles.line}>
      {context !== '' && (
        <AppText
          {...captionProps}
          align="script"
          numberOfLines={isSingleLine ? 1 : undefined}
          style={styles.context}
        >
          {context}
        </AppText>
      )}
      {context !== '' && isSingleLine && <AppText {...captionProps}>·</AppText>}
      <AppText {...captionProps} style={styles.time}>
        {timeLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  line: { flexDirection: 'row', gap: spacing.xs },
  context: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
