import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getAttemptQuery } from '../../api/exams/examQueries';
import { isQueued } from '../../api/exams/localAttempt';
import { GroupedList } from '../../components/GroupedList';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { radii } from '../../config/spacing';
import { useExamSync } from '../../context/ExamSyncContext';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useLocalAttempts } from '../../hooks/useLocalAttempts';
import type { AppRoute } from '../../navigation/types';
import { QueuedSubmission } from './QueuedSubmission';
import { ResultSummary } from './ResultSummary';
import { ReviewRow } from './ReviewRow';

export function ExamResultScreen() {
  const { attemptId } = useRoute<AppRoute<'ExamResult'>>().params;
  const { attempts } = useLocalAttempts();
  const queuedAttempt = attempts.filter(isQueued).find(({ id }) => id === attemptId);

  if (!queuedAttempt) return <Result attemptId={attemptId} />;
  return (
    <Screen header={<StackHeader title={queuedAttempt.title} />}>
      <QueuedSubmission clientTimestamp={queuedAttempt.clientTimestamp} />
    </Screen>
  );
}

function Result({ attemptId }: { attemptId: string }) {
  const { t } = useTranslation();
  const { requests } = useExamSync();
  const query = useQuery(getAttemptQuery(requests, useSelectedStudent().id, attemptId));

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('exams.result.title')} />}>
      <QueryState
        query={query}
        skeleton={<ResultSkeleton />}
        offlineMessage={t('exams.result.notCached')}
      >
        {(attempt) => (
          <GroupedList
            header={<ResultSummary attempt={attempt} />}
            sections={[
              { key: 'answers', title: t('exams.result.answers'), data: attempt.questions },
            ]}
            getItemKey={({ id }) => id}
            renderItem={(question) => (
              <ReviewRow
                question={question}
                answer={attempt.answers[question.id]}
                review={attempt.review?.find(({ questionId }) => questionId === question.id)}
              />
            )}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function ResultSkeleton() {
  return (
    <>
      <Skeleton height={240} radius={radii.hero} />
      <ListSkeleton rowCount={4} />
    </>
  );
}
