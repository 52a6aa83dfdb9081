import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { GradeKind } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ListSkeleton } from '../../components/Skeleton';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useGrades } from '../../hooks/useGrades';
import type { AppRoute, TabParamList } from '../../navigation/types';
import { StudentTabHeader } from '../children/StudentTabHeader';
import { AverageCard, AverageCardSkeleton } from './AverageCard';
import { GradeRow } from './GradeRow';
import { OverallEvaluation } from './OverallEvaluation';

const GRADE_KINDS: GradeKind[] = ['test', 'online_exam', 'recitation', 'overall'];

export function GradesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParamList, 'Grades'>>();
  const kind = useRoute<AppRoute<'Grades'>>().params?.kind ?? 'test';
  const student = useSelectedStudent();

  return (
    <Screen header={<StudentTabHeader title={t('grades.title')} />} isScrollable={false}>
      <SegmentedControl
        options={GRADE_KINDS.map((value) => ({ value, label: t(`grades.tab.${value}`) }))}
        value={kind}
        onChange={(value) => navigation.setParams({ kind: value })}
      />
      {/* The key resets the scroll offset for another list. */}
      <GradeList key={`${student.id}/${kind}`} kind={kind} />
    </Screen>
  );
}

function GradeList({ kind }: { kind: GradeKind }) {
  const { t } = useTranslation();
  const query = useGrades({ kind });

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };

  return (
    <QueryState query={query} skeleton={<GradesSkeleton />} offlineMessage={t('grades.notCached')}>
      {({ summary, grades }) => (
        <GroupedList
          header={
            summary &&
            grades[0] &&
            (kind === 'overall' ? (
              <OverallEvaluation grade={grades[0]} />
            ) : (
              <AverageCard kind={kind} summary={summary} />
            ))
          }
          sections={[
            kind === 'overall'
              ? { key: kind, title: t('grades.earlierEvaluations'), data: grades.slice(1) }
              : { key: kind, data: grades },
          ]}
          renderItem={(grade) => <GradeRow grade={grade} />}
          getItemKey={(grade) => grade.id}
          emptyState={grades.length === 0 ? <NoGrades kind={kind} /> : undefined}
          onRefresh={query.refetch}
          onEndReached={loadNextPage}
          isLoadingMore={query.isFetchingNextPage}
        />
      )}
    </QueryState>
  );
}

function NoGrades({ kind }: { kind: GradeKind }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="ribbon-outline"
      title={t(`grades.emptyTitle.${kind}`)}
      message={t('grades.emptyMessage')}
    />
  );
}

function GradesSkeleton() {
  return (
    <>
      <AverageCardSkeleton />
      <ListSkeleton rowCount={4} />
    </>
  );
}
