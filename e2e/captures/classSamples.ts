import type { Language } from '../../src/i18n';
import { createScheduleWriter } from '../support/schedule';
import { createTeacher, type TestStudent, type TestTeacher } from '../support/teacher';

export type SampleText = (typeof sampleTexts)[Language];

export const sampleTexts = {
  en: {
    student: 'Omar Hassan',
    teacher: 'Mr Ahmed Samir',
    subject: 'Maths',
    group: 'Group A',
    cancellation: 'Teacher is travelling',
    makeUp: "Replaces Wednesday's class",
    exam: 'Quadratic equations',
  },
  ar: {
    student: 'عمر حسن',
    teacher: 'أ. أحمد سمير',
    subject: 'رياضيات',
    group: 'مجموعة أ',
    cancellation: 'المدرس مسافر',
    makeUp: 'بدلًا من حصة الأربعاء',
    exam: 'المعادلات التربيعية',
  },
};

/** Mixes both scripts, so that each language shows text of the opposite direction. */
export const longSampleText: SampleText = {
  student: 'عبد الرحمن محمد عبد العزيز الشرقاوي',
  teacher: 'Dr Mohamed Abdelrahman El-Sharkawy',
  subject: 'Pure and Applied Mathematics',
  group: 'الصف الثالث الثانوي (مجموعة السبت)',
  cancellation: 'المركز مغلق بسبب أعمال الصيانة، وسنعوّض الحصة يوم الجمعة بإذن الله',
  makeUp: 'Extra revision before the final exam. Bring the second booklet and a calculator.',
  exam: 'Differentiation, integration and their applications (part 2)',
};

export async function createSampleStudent(
  text: SampleText,
  phone?: string | null,
): Promise<{ teacher: TestTeacher; student: TestStudent }> {
  const teacher = await createTeacher({ name: text.teacher, subject: text.subject, phone });
  await teacher.api.PUT('/teacher/groups/{groupId}', {
    params: { path: { groupId: teacher.groupId } },
    body: { name: text.group },
  });
  return { teacher, student: await teacher.createStudent({ fullName: text.student }) };
}

/** Three weekly classes, with a cancellation, a make-up and an exam this week. */
export async function addSampleWeek(teacher: TestTeacher, text: SampleText): Promise<void> {
  const schedule = createScheduleWriter(teacher);
  const wednesday = schedule.getDate(4);
  const afternoon = { startTime: '14:00', endTime: '15:30' };

  await schedule.addWeeklyClass(schedule.getDate(0));
  await schedule.addWeeklyClass(schedule.getDate(2));
  await schedule.cancelClass(
    await schedule.addWeeklyClass(wednesday),
    wednesday,
    text.cancellation,
  );
  await schedule.addMakeUpClass(schedule.getDate(6), afternoon, text.makeUp);
  await schedule.addExam(schedule.getDate(3), text.exam);
}
