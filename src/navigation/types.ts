import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { FeesPeriod, GradeKind } from '../api/types';

/** A `month` is `YYYY-MM` and a `date` is `YYYY-MM-DD`. Each defaults to the current one. */
export type TabParamList = {
  Home: undefined;
  Attendance: { month?: string } | undefined;
  Grades: { kind?: GradeKind } | undefined;
  Fees: { month?: string; termId?: string } | undefined;
  Schedule: { date?: string } | undefined;
  Exams: undefined;
  Card: undefined;
  Report: { month?: string } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Receipt: { paymentId: string; period: FeesPeriod };
  MonthlyReport: { month?: string } | undefined;
  Contact: undefined;
  Notifications: undefined;
  Settings: undefined;
  ExamTaking: { attemptId: string };
  ExamResult: { attemptId: string };
};

type AppParamList = TabParamList & RootStackParamList;

export type AppRoute<Name extends keyof AppParamList> = RouteProp<AppParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
