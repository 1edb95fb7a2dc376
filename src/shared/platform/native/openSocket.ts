import type { OpenSocket } from '../LiveSocket';

export const openSocket: OpenSocket = (url, { onOpen, onMessage, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = () => socket.send(onOpen());
  socket.onmessage = onMessage;
  socket.onclose = event => onClose(event.code);
  return () => {
    socket.onclose = null;
    socket.close();
  };
};
