import type { Socket, SocketHandlers } from '../network';

export function openWebSocket(url: string, handlers: SocketHandlers): Socket {
  const webSocket = new WebSocket(url);
  webSocket.onopen = () => handlers.onOpen();
  webSocket.onmessage = (event) => handlers.onMessage(String(event.data));
  // A failed connection also ends in a close event.
  webSocket.onclose = (event) => handlers.onClose(event.code);
  return webSocket;
}
