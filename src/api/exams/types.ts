import type { Schemas } from '../types';

export type Exam = Schemas['StudentExamResponse'];
export type Attempt = Schemas['AttemptResponse'];
export type Question = Schemas['QuestionResponse'];
export type ReviewItem = Schemas['ReviewItemResponse'];

/** By question id: the indexes of the chosen options as strings, or the text as the only item. */
export type Answers = Attempt['answers'];
