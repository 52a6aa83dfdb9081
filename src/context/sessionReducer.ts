import type { Schemas } from '../api/types';

/** `id` is generated on the device. It ties the stored session, its token and its cache. */
export type Session = Schemas['SessionResponse'] & { id: string };

export interface Selection {
  studentId: string | null;
  /** Home shows the family overview. The other tabs keep showing `studentId`. */
  isFamily: boolean;
}

/** The reason for a sign-out that the user did not request. */
export type SignOutNotice = 'inactive' | 'sessionExpired';

export interface SignedInState {
  status: 'signedIn';
  session: Session;
  selection: Selection;
  /** Students that lost access since launch, as opposed to those that the user removed. */
  inactiveStudentIds: string[];
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; notice?: SignOutNotice }
  | SignedInState;

type SignedInAction =
  | { type: 'signedOut'; notice?: SignOutNotice }
  | { type: 'studentAdded'; studentId: string }
  | { type: 'studentRemoved'; studentId: string }
  | { type: 'studentDeactivated'; studentId: string }
  | { type: 'studentSelected'; studentId: string }
  | { type: 'familySelected' };

export type SessionAction =
  | { type: 'signedIn'; session: Session; selection?: Selection }
  | { type: 'noSessionStored' }
  | { type: 'storageFailed' }
  | (SignedInAction & { sessionId: string | undefined });

export function reduceSession(state: SessionState, action: SessionAction): SessionState {
  switch (action.type) {
    case 'signedIn':
      return {
        status: 'signedIn',
        session: action.session,
        selection: action.selection ?? { studentId: null, isFamily: false },
        inactiveStudentIds: [],
      };
    case 'noSessionStored':
      return { status: 'signedOut' };
    case 'storageFailed':
      return { status: 'unreadable' };
    default:
      // A late response to an earlier session must not change the current one.
      return state.status === 'signedIn' && state.session.id === action.sessionId
        ? reduceSignedInState(state, action)
        : state;
  }
}

function reduceSignedInState(state: SignedInState, action: SignedInAction): SessionState {
  switch (action.type) {
    case 'signedOut':
      return { status: 'signedOut', notice: action.notice };
    case 'studentAdded':
      return {
        ...state,
        session: {
          ...state.session,
          studentIds: [...new Set([...state.session.studentIds, action.studentId])],
        },
        inactiveStudentIds: state.inactiveStudentIds.filter((id) => id !== action.studentId),
      };
    case 'studentRemoved':
      return removeStudent(state, action.studentId);
    case 'studentDeactivated':
      if (!state.session.studentIds.includes(action.studentId)) return state;
      return removeStudent(
        { ...state, inactiveStudentIds: [...state.inactiveStudentIds, action.studentId] },
        action.studentId,
        'inactive',
      );
    case 'studentSelected':
      return { ...state, selection: { studentId: action.studentId, isFamily: false } };
    case 'familySelected':
      return { ...state, selection: { ...state.selection, isFamily: true } };
  }
}

function removeStudent(
  state: SignedInState,
  studentId: string,
  notice?: SignOutNotice,
): SessionState {
  const studentIds = state.session.studentIds.filter((id) => id !== studentId);
  if (studentIds.length === 0) return { status: 'signedOut', notice };
  return { ...state, session: { ...state.session, studentIds } };
}
