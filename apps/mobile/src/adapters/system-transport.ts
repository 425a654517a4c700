import type { Transport } from '../services/network.ts';

export const systemTransport: Transport = {
  fetch: (url, init) => fetch(url, init),
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = (event) => handlers.onMessage(String(event.data));
    socket.onclose = (event) => handlers.onClose(event.code);
    return socket;
  },
};
