import { useEffect } from 'react';

import type { FeeStatement, Grade, MonthlyAttendance } from '../api/recordTypes';
import { getAttendanceQuery, getFeesQuery } from '../api/studentQueries';
import type { QueryResult } from '../components/QueryState';
import { useGrades } from './useGrades';
import { useStudentQuery } from './useStudentQuery';

export interface MonthlyReport {
  attendance: MonthlyAttendance;
  grades: Grade[];
  fees: FeeStatement;
}

/** Combines a month's three reads. The report has data only when all of it has loaded. */
export function useMonthlyReport(month: string): QueryResult<MonthlyReport> {
  const attendance = useStudentQuery(getAttendanceQuery, { month });
  const fees = useStudentQuery(getFeesQuery, { month });
  const grades = useGrades({ month });
  const { hasNextPage, isFetching, isError, fetchNextPage } = grades;
  const queries = [attendance, grades, fees];

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return {
    data:
      attendance.data && fees.data && grades.data && !hasNextPage
        ? { attendance: attendance.data, grades: grades.data.grades, fees: fees.data }
        : undefined,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
