import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandSignature } from '../../components/BrandSignature';
import { HeroBackground } from '../../components/HeroBackground';
import { ImageCard } from '../../components/ImageCard';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { lightColors } from '../../config/colors';
import { spacing } from '../../config/spacing';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';
import type { MonthlyReport } from '../../hooks/useMonthlyReport';
import { useStudentLabels } from '../../hooks/useStudentLabels';
import { useViewImage } from '../../hooks/useViewImage';
import { ReportSections } from './ReportSections';

interface ShareReportSheetProps {
  report: MonthlyReport;
  isOpen: boolean;
  onClose: () => void;
}

/** Previews the image first, because it includes the fees and the teacher's notes. */
export function ShareReportSheet({ report, isOpen, onClose }: ShareReportSheetProps) {
  const { t } = useTranslation();
  const { formatMonth, joinDetails } = useFormat();
  const { getTeacherLabel } = useStudentLabels();
  const student = useSelectedStudent();
  const month = formatMonth(report.attendance.month);
  const { viewRef, shareImage, isSharing } = useViewImage(
    `${t('report.title')} ${month} - ${student.fullName}`,
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('report.share')}
      headerAction={
        <TextButton
          icon="share-outline"
          label={t('common.share')}
          isDisabled={isSharing}
          onPress={shareImage}
        />
      }
    >
      <ImageCard ref={viewRef}>
        <HeroBackground style={styles.header}>
          <AppText variant="caption" color="onHeroSecondary">
            {joinDetails([t('report.title'), month])}
          </AppText>
          <AppText variant="title" color="onHero" align="script">
            {student.fullName}
          </AppText>
          <AppText variant="caption" color="onHeroSecondary">
            {getTeacherLabel(student)}
          </AppText>
        </HeroBackground>
        <View style={styles.sections}>
          <ReportSections report={report} />
        </View>
        <View style={styles.footer}>
          <BrandSignature />
        </View>
      </ImageCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg },
  sections: { gap: spacing.md, padding: spacing.md, backgroundColor: lightColors.background },
  footer: { padding: spacing.lg },
});
