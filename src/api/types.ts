import type { components, paths } from '../generated/api';

export type Schemas = components['schemas'];

/** The JSON body of the 200 response to `GET Path`. */
type ResponseBody<Path extends keyof paths> = paths[Path] extends {
  get: { responses: { 200: { content: { 'application/json': infer Body } } } };
}
  ? Body
  : never;

export type LinkedStudents = ResponseBody<'/students'>;
export type LinkedStudent = LinkedStudents['items'][number];
export type StudentSummary = ResponseBody<'/students/{studentId}/summary'>;
export type FamilyOverview = ResponseBody<'/family/overview'>;
export type GradeKind = ResponseBody<'/students/{studentId}/grades'>['items'][number]['kind'];
export type Role = Schemas['SessionResponse']['role'];

export type FeesPeriod = { month: string } | { termId: string };
export type GradesFilter = { kind: GradeKind } | { month: string };
