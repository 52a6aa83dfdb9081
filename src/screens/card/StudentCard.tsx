import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { LinkedStudent } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { HeroBackground } from '../../components/HeroBackground';
import { LightTheme } from '../../components/LightTheme';
import { radii, spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStudentPhoto } from '../../hooks/useStudentPhoto';

// The width leaves the quiet zone that scanners need; the height fits the smallest iPhone.
const QR_WIDTH_RATIO = 0.67;
const QR_HEIGHT_RATIO = 0.33;
// A longer name, such as a four-part one, would push the code down at the title size.
const MAX_TITLE_LENGTH = 18;
// The 12 characters of the code stay on one line.
const CODE_MAX_FONT_SCALE = 1.4;

interface StudentCardProps {
  student: LinkedStudent;
  attendanceCode: string;
}

export function StudentCard({ student, attendanceCode }: StudentCardProps) {
  const { t } = useTranslation();
  const { joinDetails } = useFormat();
  const { width, height } = useWindowDimensions();
  const photoUri = useStudentPhoto(student);
  const isLargeText = useIsLargeText();
  const isLongName = student.fullName.length > MAX_TITLE_LENGTH;
  const qrSize = Math.floor(Math.min(width * QR_WIDTH_RATIO, height * QR_HEIGHT_RATIO));

  return (
    <LightTheme>
      <Card testID="student-card" style={[styles.card, isLargeText && styles.codeFirst]}>
        <HeroBackground style={styles.header}>
          <Avatar name={student.fullName} source={photoUri} size={72} />
          <View accessible style={styles.identity}>
            <AppText variant={isLongName ? 'heading' : 'title'} color="onHero" align="script">
              {student.fullName}
            </AppText>
            <AppText variant="caption" color="onHeroSecondary">
              {joinDetails([student.teacher.subject, student.groupName])}
            </AppText>
            <AppText variant="caption" color="onHeroSecondary">
              {student.teacher.name}
            </AppText>
          </View>
        </HeroBackground>

        <View style={styles.body}>
          <View accessible role="img" aria-label={t('card.qrCodeLabel')} style={styles.qrCode}>
            <QRCode value={attendanceCode} size={qrSize} ecl="Q" />
          </View>
          <AppText
            variant="heading"
            align="center"
            aria-label={[...attendanceCode].join(' ')}
            maxFontSizeMultiplier={CODE_MAX_FONT_SCALE}
            style={styles.code}
          >
            {attendanceCode}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {t('card.instruction')}
          </AppText>
        </View>
      </Card>
    </LightTheme>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: radii.hero, overflow: 'hidden' },
  // With large text, the header alone can fill a small screen.
  codeFirst: { flexDirection: 'column-reverse' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  identity: { flex: 1 },
  qrCode: { alignItems: 'center', paddingTop: spacing.xxxl, paddingBottom: spacing.xl },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  code: { letterSpacing: 3 },
});
