import type { components } from '../../src/generated/api';
import type { TeacherClient } from '../teacherClient';

export interface ActionContext {
  api: TeacherClient;
  student: components['schemas']['StudentResponse'];
  /** The date and the HH:mm time in the teacher's time zone. */
  now: { date: string; time: string };
}

export interface Action {
  /** Each is optional, and is passed to `run` as typed. */
  parameters: string[];
  description: string;
  /** Resolves with a line that says what changed. */
  run(context: ActionContext, ...values: string[]): Promise<string>;
}

export function parseChoice<Choice extends string>(
  name: string,
  text: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === text);
  if (!choice) throw new Error(`${name} must be one of ${choices.join(', ')}, not "${text}".`);
  return choice;
}

export function parseNumber(name: string, text: string): number {
  const value = Number(text);
  if (!text.trim() || !Number.isFinite(value)) {
    throw new Error(`${name} must be a number, not "${text}".`);
  }
  return value;
}
