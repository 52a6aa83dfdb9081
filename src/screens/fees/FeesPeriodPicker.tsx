import { useTranslation } from 'react-i18next';

import { MonthPicker } from '../../components/MonthPicker';
import { PeriodStepper } from '../../components/PeriodStepper';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFeesPeriod } from '../../hooks/useFeesPeriod';

export function FeesPeriodPicker() {
  const { t } = useTranslation();
  const { month, term, terms, nearestTerm, setMonth, setTermId } = useFeesPeriod();

  function getStepHandler(termIndex: number) {
    const adjacentTerm = terms[termIndex];
    return adjacentTerm && (() => setTermId(adjacentTerm.id));
  }

  return (
    <>
      {nearestTerm && (
        <SegmentedControl
          options={[
            { value: 'month', label: t('fees.month') },
            { value: 'term', label: t('fees.term') },
          ]}
          value={term ? 'term' : 'month'}
          onChange={(value) => setTermId(value === 'term' ? nearestTerm.id : undefined)}
        />
      )}
      {term ? (
        <PeriodStepper
          label={term.name}
          previousLabel={t('fees.previousTerm')}
          nextLabel={t('fees.nextTerm')}
          onPrevious={getStepHandler(terms.indexOf(term) - 1)}
          onNext={getStepHandler(terms.indexOf(term) + 1)}
        />
      ) : (
        <MonthPicker month={month} onChange={setMonth} />
      )}
    </>
  );
}
