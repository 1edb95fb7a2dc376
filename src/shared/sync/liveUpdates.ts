import type { OpenSocket } from '../platform/LiveSocket';
import type { Session } from '../session/Session';
import { getBackoffDelay } from './backoff';

const CLOSE_CODE_UNAUTHORIZED = 4401;

/** Syncs whenever the server reports a change. Returns the function that disconnects. */
export function connectLiveUpdates(session: Session, openSocket: OpenSocket): () => void {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: () => void;

  function connect(): void {
    closeSocket = openSocket(`${session.serverUrl.replace(/^http/, 'ws')}/live`, {
      onOpen: () => JSON.stringify({ access: session.getTokens().access }),
      // The greeting also needs a sync, for the changes made while there was no socket.
      onMessage: () => {
        failureCount = 0;
        session.requestSync();
      },
      onClose: code => {
        if (code === CLOSE_CODE_UNAUTHORIZED) {
          // The sync refreshes an expired token, or finds that the session has ended.
          session.requestSync();
        }
        failureCount += 1;
        reconnectTimer = setTimeout(connect, getBackoffDelay(failureCount));
      },
    });
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    closeSocket();
  };
}
