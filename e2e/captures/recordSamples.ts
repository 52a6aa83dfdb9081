import { randomUUID } from 'node:crypto';

import type { Language } from '../../src/i18n';
import { shiftDate, shiftMonth } from '../../src/utils/dates';
import {
  addLastMonthAttendance,
  createRecordWriter,
  type RecordWriter,
} from '../support/studentRecords';
import { createTeacher, type TestTeacher } from '../support/teacher';

const samples = {
  en: {
    teacher: { name: 'Mr Ahmed Samir', subject: 'Maths' },
    student: 'Omar Hassan',
    term: 'First term',
    tests: [
      'Algebra quiz 4',
      'Geometry test',
      'Algebra quiz 3',
      'Monthly test',
      'Fractions',
      'Revision',
    ],
    note: 'Much better on factorising.',
    evaluation: 'Monthly evaluation',
    comment:
      'Takes part in every class and finishes the homework. Word problems need more practice.',
    classes: 'Monthly classes',
    booklet: 'Revision booklet',
  },
  ar: {
    teacher: { name: 'أ. أحمد سمير', subject: 'رياضيات' },
    student: 'عمر حسن',
    term: 'الترم الأول',
    tests: [
      'اختبار الجبر 4',
      'اختبار الهندسة',
      'اختبار الجبر 3',
      'اختبار الشهر',
      'الكسور',
      'مراجعة',
    ],
    note: 'تحسّن واضح في التحليل.',
    evaluation: 'تقييم الشهر',
    comment: 'مشاركة ممتازة في كل حصة والتزام بالواجب. المسائل اللفظية تحتاج إلى تدريب أكثر.',
    classes: 'حصص الشهر',
    booklet: 'مذكرة المراجعة',
  },
};
type Sample = (typeof samples)[Language];

const TEST_SCORES = [18, 15.5, 16, 13, 14.5, 12];

/** A student with two months of records of every kind but online exams. */
export async function createTypicalStudent(language: Language) {
  const sample = samples[language];
  const teacher = await createTeacher(sample.teacher);
  const student = await teacher.createStudent({ fullName: sample.student });
  const records = createRecordWriter(teacher, student.id);
  await addLastMonthAttendance(records);
  await addGrades(records, teacher.today, sample);
  await addFees(records, sample);
  await addCurrentTerm(teacher, records, sample.term);
  return student;
}

/** A student with long names in both scripts, large amounts, a discount and a void payment. */
export async function createLongContentStudent() {
  const teacher = await createTeacher({
    name: 'Dr Abdelrahman Mostafa Elsharkawy Abouelenein',
    subject: 'Applied Mathematics and Mechanics',
  });
  const student = await teacher.createStudent({
    fullName: 'عبد الرحمن محمد عبد المنعم إبراهيم الشرقاوي',
  });
  const records = createRecordWriter(teacher, student.id);
  const period = records.currentMonth;
  await records.addAttendance(teacher.today, { status: 'late', minutesLate: 105 });
  await records.addGrades([
    {
      kind: 'test',
      date: teacher.today,
      score: 987.75,
      maxScore: 1000,
      title: 'Mock final examination: differentiation, integration and statics (part 2)',
      note: 'مستوى ممتاز في التفاضل، لكن مسائل الاستاتيكا تحتاج إلى مراجعة (Chapter 3).',
    },
  ]);
  await records.addCharge({ period: records.lastMonth, amount: '125000.00', description: 'Camp' });
  await records.addCharge({
    period,
    amount: '9876543.21',
    description: 'Intensive revision course with printed booklets and mock examinations',
  });
  await records.addCharge({ period, amount: '-1500.00', description: 'خصم الإخوة' });
  await records.addPayment({ period, amount: '2500.00', method: 'cash' }, { isVoid: true });
  await records.addPayment({
    period,
    amount: '1234567.89',
    method: 'transfer',
    receiptNo: 'INV-000123456789',
  });
  return student;
}

async function addGrades(records: RecordWriter, today: string, sample: Sample) {
  await records.addGrades([
    ...TEST_SCORES.map((score, index) => ({
      kind: 'test' as const,
      title: sample.tests[index] ?? '',
      date: shiftDate(today, -12 * index),
      score,
      maxScore: 20,
      note: index === 0 ? sample.note : null,
    })),
    ...[9, 7.5].map((score, index) => ({
      kind: 'overall' as const,
      title: sample.evaluation,
      date: shiftDate(today, -50 * index),
      score,
      maxScore: 10,
      note: index === 0 ? sample.comment : sample.note,
    })),
  ]);
}

async function addFees(records: RecordWriter, sample: Sample) {
  const { currentMonth, lastMonth } = records;
  await records.addCharge({ period: lastMonth, amount: '450.00', description: sample.classes });
  await records.addPayment({
    period: lastMonth,
    amount: '500.00',
    method: 'transfer',
    paidAt: `${lastMonth}-03T16:35:00Z`,
  });
  await records.addCharge({ period: currentMonth, amount: '450.00', description: sample.classes });
  await records.addCharge({ period: currentMonth, amount: '50.00', description: sample.booklet });
  await records.addPayment({
    period: currentMonth,
    amount: '300.00',
    method: 'cash',
    receiptNo: '1042',
  });
}

async function addCurrentTerm({ api }: TestTeacher, { currentMonth }: RecordWriter, name: string) {
  await api.PUT('/teacher/terms/{termId}', {
    params: { path: { termId: randomUUID() } },
    body: { name, startMonth: shiftMonth(currentMonth, -3), endMonth: currentMonth },
  });
}
