import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { Payment } from '../../api/recordTypes';
import type { LinkedStudent } from '../../api/types';
import { AppText } from '../../components/AppText';
import { BrandSignature } from '../../components/BrandSignature';
import { IconTile } from '../../components/IconTile';
import { MoneyText } from '../../components/MoneyText';
import { spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';

interface ReceiptProps {
  payment: Payment;
  student: LinkedStudent;
}

export function Receipt({ payment, student }: ReceiptProps) {
  const { t } = useTranslation();
  const { formatInstant, formatMonth } = useFormat();
  const { teacher } = student;
  const fields = [
    { label: t('fees.receipt.number'), value: payment.receiptNo },
    { label: t('fees.receipt.student'), value: student.fullName },
    { label: t('fees.receipt.teacher'), value: teacher.name },
    { label: t('fees.receipt.subject'), value: teacher.subject },
    {
      label: t('fees.receipt.date'),
      value: formatInstant(payment.paidAt, teacher.timeZone, 'full'),
    },
    { label: t('fees.receipt.method'), value: t(`fees.method.${payment.method}`) },
    { label: t('fees.receipt.period'), value: formatMonth(payment.period) },
  ];

  return (
    <>
      <View style={styles.header}>
        <PaymentStatus isVoid={payment.isVoid} />
        <MoneyText
          variant="display"
          align="center"
          amount={payment.amount}
          currency={teacher.currency}
          isStruckThrough={payment.isVoid}
        />
      </View>
      <DashedSeparator />
      <View style={styles.fields}>
        {fields.map(({ label, value }) => (
          <View key={label} accessible style={styles.field}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText weight="medium" align="script">
              {value}
            </AppText>
          </View>
        ))}
      </View>
      <DashedSeparator />
      <View style={styles.footer}>
        <BrandSignature />
      </View>
    </>
  );
}

function PaymentStatus({ isVoid }: { isVoid: boolean }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.status}>
      <IconTile
        icon={isVoid ? 'close' : 'checkmark'}
        tone={isVoid ? 'danger' : 'success'}
        size={60}
        isRound
      />
      {isVoid && (
        <AppText variant="title" color="danger">
          {t('fees.void')}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t(isVoid ? 'fees.receipt.voided' : 'fees.receipt.received')}
      </AppText>
    </View>
  );
}

// iOS cannot draw a dashed border on one side of a view.
function DashedSeparator() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={2}>
      <Line x2="100%" y1={1} y2={1} stroke={colors.border} strokeWidth={2} strokeDasharray="6 5" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', padding: spacing.xxl, paddingBottom: spacing.lg },
  status: { alignItems: 'center', gap: spacing.sm },
  fields: { gap: spacing.lg, paddingHorizontal: spacing.xxl, paddingVertical: spacing.xl },
  // A value that does not fit beside its label moves below it.
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  footer: { padding: spacing.xl },
});
