import { reduceSession } from '../../context/sessionReducer';
import { createSession } from '../support/factories';

const sessionId = 'session-2';
const signedInState = reduceSession(
  { status: 'loading' },
  { type: 'signedIn', session: { ...createSession({ studentIds: ['a', 'b'] }), id: sessionId } },
);

it('ignores a sign-out that belongs to an earlier session', () => {
  const state = reduceSession(signedInState, { type: 'signedOut', sessionId: 'session-1' });

  expect(state).toBe(signedInState);
});

it('ignores the deactivation of a student who is not linked', () => {
  const state = reduceSession(signedInState, {
    type: 'studentDeactivated',
    sessionId,
    studentId: 'c',
  });

  expect(state).toBe(signedInState);
});

it('links a student once, however often the code is added', () => {
  const state = reduceSession(signedInState, { type: 'studentAdded', sessionId, studentId: 'b' });

  expect(state).toMatchObject({ session: { studentIds: ['a', 'b'] } });
});

it('keeps the selected student when the family is selected', () => {
  const selectedState = reduceSession(signedInState, {
    type: 'studentSelected',
    sessionId,
    studentId: 'b',
  });

  const state = reduceSession(selectedState, { type: 'familySelected', sessionId });

  expect(state).toMatchObject({ selection: { studentId: 'b', isFamily: true } });
});
