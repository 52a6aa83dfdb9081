import type { Schemas } from './types';

export type MonthlyAttendance = Schemas['MonthlyAttendanceResponse'];
export type AttendanceRecord = MonthlyAttendance['records'][number];

export type GradePage = Schemas['StudentGradesResponse'];
export type Grade = GradePage['items'][number];
export type TrendPoint = GradePage['trend'][number];

export type FeeStatement = Schemas['FeesResponse'];
export type FeeCharge = FeeStatement['charges'][number];
export type Payment = FeeStatement['payments'][number];
