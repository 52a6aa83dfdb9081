import { io, type Socket } from 'socket.io-client';

import type { Schemas } from '../types';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const JOIN_TIMEOUT_MS = 5000;

export interface RecordEventHandlers {
  'attendance.recorded': (record: Schemas['AttendanceRecordResponse']) => void;
  'grade.posted': (grade: Schemas['GradeResponse']) => void;
  'class.cancelled': (cancellation: Schemas['ClassExceptionResponse']) => void;
  'exam.new': (exam: Schemas['ExamResponse']) => void;
  'record.changed': (change: Schemas['RecordChangedEvent']) => void;
}

interface ServerEvents extends RecordEventHandlers {
  'access.changed': (change: Schemas['AccessChangedEvent']) => void;
  'sync.required': () => void;
}

interface ClientEvents {
  join: (acknowledge: (response: Schemas['JoinResponse']) => void) => void;
}

interface LiveConnectionOptions {
  apiUrl: string;
  token: string;
  handlers: RecordEventHandlers;
  /**
   * Called after each join, since events before it were missed, and when the server rejects the
   * session, so that the next request signs it out.
   */
  onRefetchNeeded: () => void;
}

export interface LiveConnection {
  /** Joins the rooms of the session's current students, reconnecting at once if necessary. */
  rejoin(): Promise<void>;
  close(): void;
}

export function openLiveConnection(options: LiveConnectionOptions): LiveConnection {
  const { apiUrl, token, handlers, onRefetchNeeded } = options;
  const socket: Socket<ServerEvents, ClientEvents> = io(apiUrl, {
    // Long polling would need every request of a client to reach the same server worker.
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: FIRST_RETRY_DELAY_MS,
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function handleJoined(): void {
    clearTimeout(retryTimer);
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    onRefetchNeeded();
  }

  // Socket.IO retries a lost connection by itself, but not one that the server refused or ended.
  function scheduleRejoin(): void {
    clearTimeout(retryTimer);
    // The jitter keeps every client from returning at the same moment after an outage.
    retryTimer = setTimeout(rejoin, retryDelayMs * (0.5 + Math.random() / 2));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  /** The handshake joins the rooms. Disconnecting first cancels Socket.IO's own backoff. */
  function reconnect(): void {
    socket.disconnect().connect();
  }

  async function rejoin(): Promise<void> {
    if (!socket.connected) return reconnect();
    try {
      const { errorCode } = await socket.timeout(JOIN_TIMEOUT_MS).emitWithAck('join');
      if (errorCode === 'unavailable') scheduleRejoin();
      else handleJoined();
    } catch {
      // A socket that died while iOS suspended the app still reports that it is connected.
      if (socket.connected) reconnect();
    }
  }

  socket.on('connect', handleJoined);
  socket.on('connect_error', (error) => {
    if (socket.active) return;
    if (error.message === 'session_expired') onRefetchNeeded();
    else scheduleRejoin();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') scheduleRejoin();
  });
  socket.on('access.changed', rejoin);
  socket.on('sync.required', rejoin);
  socket.on('attendance.recorded', handlers['attendance.recorded']);
  socket.on('grade.posted', handlers['grade.posted']);
  socket.on('class.cancelled', handlers['class.cancelled']);
  socket.on('exam.new', handlers['exam.new']);
  socket.on('record.changed', handlers['record.changed']);

  return {
    rejoin,
    close() {
      clearTimeout(retryTimer);
      socket.disconnect();
    },
  };
}
