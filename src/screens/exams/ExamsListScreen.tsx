import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getExamsQuery } from '../../api/exams/examQueries';
import type { Exam } from '../../api/exams/types';
import { Card } from '../../components/Card';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { radii, sizes, spacing } from '../../config/spacing';
import { useExamSync } from '../../context/ExamSyncContext';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useLocale } from '../../hooks/useLocale';
import { getTextDirection } from '../../utils/bidi';
import { ExamList } from './ExamList';
import { LocalAttemptCards } from './LocalAttemptCards';
import { StartConfirmation } from './StartConfirmation';

export function ExamsListScreen() {
  const { t } = useTranslation();
  const { direction } = useLocale();
  const { requests } = useExamSync();
  const query = useInfiniteQuery(getExamsQuery(requests, useSelectedStudent().id));
  const [selectedExam, setSelectedExam] = useState<Exam | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function confirmStart(exam: Exam): void {
    setSelectedExam(exam);
    setIsSheetOpen(true);
  }

  // A question around a title of the other direction is hard to read once it wraps.
  function getStartTitle({ title }: Exam): string {
    return getTextDirection(title) === direction ? t('exams.start.title', { title }) : title;
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Screen isScrollable={false} header={<TabHeader title={t('exams.title')} />}>
      {query.data === undefined && <LocalAttemptCards />}
      <QueryState query={query} skeleton={<ExamsSkeleton />}>
        {({ pages }) => (
          <ExamList
            exams={pages.flatMap(({ items }) => items)}
            onStart={confirmStart}
            onRefresh={query.refetch}
            onEndReached={loadNextPage}
            isLoadingMore={query.isFetchingNextPage}
          />
        )}
      </QueryState>
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={selectedExam ? getStartTitle(selectedExam) : undefined}
      >
        {selectedExam && <StartConfirmation exam={selectedExam} onClose={closeSheet} />}
      </Sheet>
    </Screen>
  );
}

function ExamsSkeleton() {
  return (
    <>
      <Skeleton width={88} height={16} />
      <Card style={styles.cardSkeleton}>
        <Skeleton width="55%" height={20} />
        <Skeleton width="70%" height={14} />
        <Skeleton width="80%" height={24} radius={radii.card} />
        <Skeleton height={sizes.control} radius={radii.control} />
      </Card>
      <Skeleton width={88} height={16} />
      <ListSkeleton hasLeading />
    </>
  );
}

const styles = StyleSheet.create({
  cardSkeleton: { gap: spacing.md },
});
