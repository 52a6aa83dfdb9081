export type ApiErrorCode =
  | 'not_recognised'
  | 'session_expired'
  | 'inactive'
  | 'forbidden'
  | 'not_found'
  | 'conflict'
  | 'exam_not_open'
  | 'exam_closed'
  | 'attempt_closed'
  | 'validation_failed'
  | 'locked_out'
  | 'unavailable'
  | 'network'
  | 'timeout'
  | 'unknown';

export interface ApiErrorDetails {
  /** Set for `inactive`: the student that the session can no longer access. */
  studentId?: string;
  /** Set for `validation_failed`: a message for each field path. */
  fields?: Record<string, string>;
  [key: string]: unknown;
}

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The HTTP status, or null if no response arrived. */
    readonly status: number | null = null,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** Maps a response with a failure status to an error. A proxy's error page has code `unknown`. */
export async function parseErrorResponse(response: Response): Promise<ApiError> {
  const body: { code?: ApiErrorCode; message?: string; details?: ApiErrorDetails | null } | null =
    await response.json().catch(() => null);
  return new ApiError(
    body?.code ?? 'unknown',
    body?.message ?? `Request failed with status ${response.status}.`,
    response.status,
    body?.details ?? {},
  );
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'timeout');
}
