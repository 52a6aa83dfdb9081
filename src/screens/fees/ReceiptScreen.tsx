import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFeesQuery } from '../../api/studentQueries';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ImageCard } from '../../components/ImageCard';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { radii } from '../../config/spacing';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useSaveReceipt } from '../../hooks/useSaveReceipt';
import { useStudentQuery } from '../../hooks/useStudentQuery';
import { useViewImage } from '../../hooks/useViewImage';
import type { AppRoute } from '../../navigation/types';
import { Receipt } from './Receipt';

export function ReceiptScreen() {
  const { t } = useTranslation();
  const { paymentId, period } = useRoute<AppRoute<'Receipt'>>().params;
  const student = useSelectedStudent();
  const query = useStudentQuery(getFeesQuery, period);
  const payment = query.data?.payments.find(({ id }) => id === paymentId);
  const { viewRef, captureImage, shareImage, isSharing } = useViewImage(
    `${t('fees.receipt.title')} ${payment?.receiptNo} - ${student.fullName}`,
  );
  const { saveReceipt, isSaving } = useSaveReceipt(captureImage);

  const actions = (
    <>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('common.save')}
        isLoading={isSaving}
        onPress={saveReceipt}
        style={styles.action}
      />
      <Button
        icon="share-outline"
        label={t('common.share')}
        isLoading={isSharing}
        onPress={shareImage}
        style={styles.action}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('fees.receipt.title')} />} footer={payment && actions}>
      <QueryState query={query} skeleton={<Skeleton height={540} radius={radii.card} />}>
        {() =>
          payment ? (
            <ImageCard ref={viewRef}>
              <Receipt payment={payment} student={student} />
            </ImageCard>
          ) : (
            <EmptyState
              icon="receipt-outline"
              title={t('fees.receipt.missingTitle')}
              message={t('fees.receipt.missingMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
