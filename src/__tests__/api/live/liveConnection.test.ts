import { openLiveConnection, type RecordEventHandlers } from '../../../api/live/liveConnection';
import { getSocket } from '../../support/fakeSocket';

const handlers: RecordEventHandlers = {
  'attendance.recorded': jest.fn(),
  'grade.posted': jest.fn(),
  'class.cancelled': jest.fn(),
  'exam.new': jest.fn(),
  'record.changed': jest.fn(),
};

function openConnection() {
  const onRefetchNeeded = jest.fn();
  const options = { apiUrl: 'http://api.test', token: 'token-1', handlers, onRefetchNeeded };
  return { connection: openLiveConnection(options), socket: getSocket(), onRefetchNeeded };
}

function openAcceptedConnection() {
  const opened = openConnection();
  opened.socket.acceptConnection();
  opened.onRefetchNeeded.mockClear();
  return opened;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('sends the token in the handshake of a websocket, and not in the URL', () => {
  const { socket } = openConnection();

  expect(socket.url).toBe('http://api.test');
  expect(socket.options).toMatchObject({ transports: ['websocket'], auth: { token: 'token-1' } });
});

it.each(['access.changed', 'sync.required'])('joins before it refetches on %s', async (event) => {
  const { socket, onRefetchNeeded } = openAcceptedConnection();

  socket.emit(event, { studentId: 'student-1' });

  expect(socket.emitWithAck).toHaveBeenCalledWith('join');
  expect(onRefetchNeeded).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(onRefetchNeeded).toHaveBeenCalledTimes(1);
});

it('retries a join that the server could not serve', async () => {
  const { connection, socket, onRefetchNeeded } = openAcceptedConnection();
  socket.emitWithAck.mockResolvedValueOnce({
    studentIds: [],
    inactiveIds: [],
    errorCode: 'unavailable',
  });

  await connection.rejoin();
  await jest.runAllTimersAsync();

  expect(socket.emitWithAck).toHaveBeenCalledTimes(2);
  expect(onRefetchNeeded).toHaveBeenCalledTimes(1);
});

it('replaces a connection that does not acknowledge a join', async () => {
  const { connection, socket } = openAcceptedConnection();
  socket.emitWithAck.mockRejectedValueOnce(new Error('operation has timed out'));

  await connection.rejoin();

  expect(socket.connectionAttemptCount).toBe(2);
});

it('connects without waiting for the backoff when it must rejoin while disconnected', async () => {
  const { connection, socket } = openAcceptedConnection();
  socket.endConnection('transport close');

  await connection.rejoin();

  expect(socket.connectionAttemptCount).toBe(2);
});

it('doubles the delay after each refusal, up to 30 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { socket } = openConnection();

  const delays = Array.from({ length: 7 }, () => {
    const refusalTime = Date.now();
    socket.refuseConnection('unavailable');
    jest.runOnlyPendingTimers();
    return Date.now() - refusalTime;
  });
  jest.mocked(Math.random).mockRestore();

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  expect(socket.connectionAttemptCount).toBe(8);
});

it('connects again after the server ends the connection', () => {
  const { socket } = openAcceptedConnection();

  socket.endConnection('io server disconnect');
  jest.runAllTimers();

  expect(socket.connectionAttemptCount).toBe(2);
});

it('refetches instead of retrying when the session has expired', () => {
  const { socket, onRefetchNeeded } = openConnection();

  socket.refuseConnection('session_expired');
  jest.runAllTimers();

  expect(onRefetchNeeded).toHaveBeenCalledTimes(1);
  expect(socket.connectionAttemptCount).toBe(1);
});

it('cancels a pending retry when it closes', () => {
  const { connection, socket } = openConnection();
  socket.refuseConnection('unavailable');

  connection.close();
  jest.runAllTimers();

  expect(socket.connectionAttemptCount).toBe(1);
});
