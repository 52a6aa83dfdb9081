import { buildWeekColumns } from '../../../screens/schedule/buildWeekColumns';
import { createClass } from '../../support/factories';
import { createScheduledExam, createWeekSchedule } from '../../support/scheduleFactories';

const SATURDAY = '2027-01-09';
const SUNDAY = '2027-01-10';

it('has a column for each day of a week that crosses the new year', () => {
  const schedule = createWeekSchedule({ weekStart: '2026-12-26' });

  const dates = buildWeekColumns(schedule).map(({ date }) => date);

  expect(dates).toEqual([
    ...['26', '27', '28', '29', '30', '31'].map((day) => `2026-12-${day}`),
    '2027-01-01',
  ]);
});

it('puts classes with the same start time in the same row', () => {
  const saturdayEvening = createClass({ date: SATURDAY, startTime: '17:00' });
  const sundayEvening = createClass({ date: SUNDAY, startTime: '17:00' });
  const sundayMorning = createClass({ date: SUNDAY, startTime: '09:00' });
  const classes = [saturdayEvening, sundayEvening, sundayMorning];

  const [saturday, sunday] = buildWeekColumns(createWeekSchedule({ classes }));

  expect(saturday?.cells).toEqual([null, saturdayEvening]);
  expect(sunday?.cells).toEqual([sundayMorning, sundayEvening]);
});

it('keeps both classes when a make-up starts at the time of a cancelled class', () => {
  const classes = [
    createClass({ date: SATURDAY, status: 'cancelled' }),
    createClass({ date: SATURDAY, status: 'makeup' }),
  ];

  const [saturday] = buildWeekColumns(createWeekSchedule({ classes }));

  expect(saturday?.cells).toEqual(classes);
});

it('puts an exam in the column of its date', () => {
  const schedule = createWeekSchedule({ exams: [createScheduledExam({ date: SUNDAY })] });

  const examCounts = buildWeekColumns(schedule).map(({ exams }) => exams.length);

  expect(examCounts).toEqual([0, 1, 0, 0, 0, 0, 0]);
});
