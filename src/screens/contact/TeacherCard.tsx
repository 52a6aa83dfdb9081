import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LinkedStudent } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { getFirstName } from '../../utils/names';

export function TeacherCard({ student }: { student: LinkedStudent }) {
  const { t } = useTranslation();
  const { formatPhone, joinDetails } = useFormat();
  const { name, subject, phone, whatsapp } = student.teacher;
  const mainNumber = phone ?? whatsapp;
  const relation = t('contact.teaches', { subject, student: getFirstName(student.fullName) });

  return (
    <Card style={styles.card}>
      <Avatar name={name} size={88} />
      <View style={styles.lines}>
        <AppText role="heading" variant="title" align="center">
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {joinDetails([relation, student.groupName])}
        </AppText>
      </View>
      {mainNumber !== null && (
        <View style={styles.lines}>
          <AppText weight="medium" align="center" selectable>
            {formatPhone(mainNumber)}
          </AppText>
          {whatsapp !== null && whatsapp !== mainNumber && (
            <AppText variant="caption" color="textSecondary" align="center" selectable>
              {joinDetails([t('contact.whatsApp'), formatPhone(whatsapp)])}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxxl },
  lines: { alignSelf: 'stretch', gap: spacing.xs },
});
