import type { ExamRequest } from '../support/exams';

const sampleTexts = {
  en: {
    studentName: 'Omar Hassan',
    titles: {
      open: 'Linear functions',
      upcoming: 'Quadratic equations',
      awaiting: 'Proofs',
      graded: 'Factorising',
      missed: 'Number sets',
      long: 'End of term revision: algebra, geometry and statistics',
    },
    slope: 'What is the slope of the line through (1, 2) and (3, 8)?',
    factors: 'Which are factors of 12?',
    factorise: 'Factorise x² − 9',
    explain: 'Explain your method',
    explanation: 'Find two numbers whose product is 6 and whose sum is 5.',
  },
  ar: {
    studentName: 'عمر حسن',
    titles: {
      open: 'الدوال الخطية',
      upcoming: 'المعادلات التربيعية',
      awaiting: 'البراهين',
      graded: 'التحليل',
      missed: 'مجموعات الأعداد',
      long: 'مراجعة نهاية الفصل الدراسي: الجبر والهندسة والإحصاء',
    },
    slope: 'ما ميل المستقيم الذي يرتفع 6 وحدات كل وحدتين أفقيتين؟',
    factors: 'أي الأعداد التالية من عوامل العدد 12؟',
    factorise: 'ما تحليل الفرق بين مربع العدد x والعدد 9؟',
    explain: 'ما خطوات الحل؟',
    explanation: 'نبحث عن عددين حاصل ضربهما 6 ومجموعهما 5.',
  },
};

/** `answers` has one entry for each of `questions`: correct, incorrect, correct and written. */
export function getExamSample(language: keyof typeof sampleTexts) {
  const text = sampleTexts[language];
  const products = ['(x − 3)(x + 3)', '(x − 3)²', '(x − 9)(x + 1)'];
  const questions: ExamRequest['questions'] = [
    {
      type: 'single',
      prompt: text.slope,
      points: 2,
      options: ['2', '3', '4', '6'],
      correctOptions: [1],
    },
    {
      type: 'multi',
      prompt: text.factors,
      points: 3,
      options: ['2', '3', '5', '6'],
      correctOptions: [0, 1, 3],
    },
    { type: 'single', prompt: text.factorise, points: 5, options: products, correctOptions: [0] },
    { type: 'text', prompt: text.explain, points: 10 },
  ];
  return { ...text, questions, answers: [['1'], ['0', '2'], ['0'], [text.explanation]] };
}
