import { EventEmitter } from 'node:events';

import type { Schemas } from '../../api/types';

const JOINED: Schemas['JoinResponse'] = { studentIds: [], inactiveIds: [], errorCode: null };

/** The part of a Socket.IO client that the app uses, with controls that act as the server. */
class FakeSocket extends EventEmitter {
  connected = false;
  /** True while Socket.IO is connected, or retries by itself. */
  active = true;
  connectionAttemptCount = 1;
  emitWithAck = jest.fn(async (_eventName: string) => JOINED);

  constructor(
    readonly url: string,
    readonly options: object,
  ) {
    super();
  }

  connect() {
    this.active = true;
    this.connectionAttemptCount += 1;
    return this;
  }

  disconnect() {
    this.connected = false;
    this.active = false;
    return this;
  }

  timeout() {
    return this;
  }

  acceptConnection() {
    this.connected = true;
    this.emit('connect');
  }

  refuseConnection(errorCode: 'session_expired' | 'unavailable') {
    this.active = false;
    this.emit('connect_error', new Error(errorCode));
  }

  endConnection(reason: 'transport close' | 'io server disconnect') {
    this.connected = false;
    this.active = reason === 'transport close';
    this.emit('disconnect', reason);
  }
}

const sockets: FakeSocket[] = [];

/** setup.ts replaces `socket.io-client` with this module. */
export function io(url: string, options: object): FakeSocket {
  const socket = new FakeSocket(url, options);
  sockets.push(socket);
  return socket;
}

export function getSocket(): FakeSocket {
  const socket = sockets.at(-1);
  if (!socket) throw new Error('The app has opened no socket.');
  return socket;
}
