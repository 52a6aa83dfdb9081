import type {
  AttendanceRecord,
  FeeStatement,
  GradePage,
  MonthlyAttendance,
  Payment,
} from '../../api/recordTypes';

export function createAttendanceRecord(
  overrides: Partial<AttendanceRecord> = {},
): AttendanceRecord {
  return {
    id: 'attendance-1',
    studentId: 'student-1',
    date: '2027-01-09',
    status: 'present',
    minutesLate: null,
    recordedAt: '2027-01-09T14:56:00Z',
    ...overrides,
  };
}

export function createMonthlyAttendance(
  overrides: Partial<MonthlyAttendance> = {},
): MonthlyAttendance {
  return {
    month: '2027-01',
    percentage: null,
    presentCount: 0,
    lateCount: 0,
    absentCount: 0,
    attendedCount: 0,
    recordedCount: 0,
    records: [],
    ...overrides,
  };
}

export function createGradePage(overrides: Partial<GradePage> = {}): GradePage {
  return {
    items: [],
    nextCursor: null,
    gradeCount: 0,
    averagePercentage: null,
    trend: [],
    trendDirection: null,
    ...overrides,
  };
}

export function createPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    studentId: 'student-1',
    receiptNo: '1042',
    amount: '300.00',
    paidAt: '2027-01-04T16:35:00Z',
    method: 'cash',
    period: '2027-01',
    isVoid: false,
    ...overrides,
  };
}

/** By default, 300.00 is paid of 500.00. */
export function createFeeStatement(overrides: Partial<FeeStatement> = {}): FeeStatement {
  return {
    currency: 'EGP',
    startMonth: '2027-01',
    endMonth: '2027-01',
    totalDue: '500.00',
    totalPaid: '300.00',
    remaining: '200.00',
    credit: '0.00',
    previousBalance: '0.00',
    balance: { remaining: '200.00', credit: '0.00' },
    charges: [
      {
        id: 'charge-1',
        studentId: 'student-1',
        period: '2027-01',
        amount: '500.00',
        description: 'January classes',
      },
    ],
    payments: [createPayment()],
    ...overrides,
  };
}
