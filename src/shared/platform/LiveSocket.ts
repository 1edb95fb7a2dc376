interface SocketListeners {
  /** Returns the first message to send. */
  onOpen: () => string;
  onMessage: () => void;
  /** Also called when the connection fails. */
  onClose: (code: number | undefined) => void;
}

/** Opens a WebSocket, and returns the function that closes it without calling `onClose`. */
export type OpenSocket = (url: string, listeners: SocketListeners) => () => void;
