import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { FeeStatement } from '../../api/recordTypes';
import { getFeesQuery } from '../../api/studentQueries';
import type { FeesPeriod } from '../../api/types';
import { EmptyRow } from '../../components/EmptyRow';
import { EmptyState } from '../../components/EmptyState';
import { ListSection } from '../../components/ListSection';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { radii } from '../../config/spacing';
import { useFeesPeriod } from '../../hooks/useFeesPeriod';
import { useStudentQuery } from '../../hooks/useStudentQuery';
import { StudentTabHeader } from '../children/StudentTabHeader';
import { ChargeRow } from './ChargeRow';
import { FeesHero } from './FeesHero';
import { FeesPeriodPicker } from './FeesPeriodPicker';
import { PaymentRow } from './PaymentRow';
import { PreviousBalance } from './PreviousBalance';

export function FeesScreen() {
  const { t } = useTranslation();
  const { period, term } = useFeesPeriod();
  const query = useStudentQuery(getFeesQuery, period);

  return (
    <Screen header={<StudentTabHeader title={t('fees.title')} />} onRefresh={query.refetch}>
      <FeesPeriodPicker />
      <QueryState
        query={query}
        skeleton={<FeesSkeleton />}
        offlineMessage={t(term ? 'fees.termNotCached' : 'common.monthNotCached')}
      >
        {(fees) => <FeesContent fees={fees} period={period} />}
      </QueryState>
    </Screen>
  );
}

function FeesContent({ fees, period }: { fees: FeeStatement; period: FeesPeriod }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTerm = 'termId' in period;

  if (fees.charges.length === 0 && fees.payments.length === 0) {
    return (
      <>
        <PreviousBalance fees={fees} />
        <EmptyState
          icon="wallet-outline"
          title={t(isTerm ? 'fees.emptyTermTitle' : 'fees.emptyMonthTitle')}
          message={t('fees.emptyMessage')}
        />
      </>
    );
  }
  return (
    <>
      <FeesHero fees={fees} />
      <PreviousBalance fees={fees} />
      <ListSection title={t('fees.payments')}>
        {fees.payments.length === 0 && <EmptyRow message={t('fees.noPayments')} />}
        {fees.payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            currency={fees.currency}
            onPress={() => navigation.navigate('Receipt', { paymentId: payment.id, period })}
          />
        ))}
      </ListSection>
      <ListSection title={t('fees.charges')}>
        {fees.charges.map((charge) => (
          <ChargeRow key={charge.id} charge={charge} showsMonth={isTerm} />
        ))}
      </ListSection>
    </>
  );
}

function FeesSkeleton() {
  return (
    <>
      <Skeleton height={176} radius={radii.hero} />
      <ListSkeleton rowCount={1} hasLeading />
      <ListSkeleton rowCount={2} />
    </>
  );
}
