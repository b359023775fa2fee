import axios from 'axios';

import type { Transport } from './transport';

/** The transport of every entry that talks to a real server. It needs no device library. */
export const networkTransport: Transport = {
  // The fetch adapter cannot send React Native's `{ uri }` multipart parts.
  httpAdapter: (config) => axios.getAdapter('xhr')(config),

  openSocket(url, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(url);
    socket.onopen = () => onOpen();
    socket.onmessage = (event) => onMessage(String(event.data));
    socket.onclose = () => onClose();
    return {
      send: (text) => socket.send(text),
      close() {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      },
    };
  },
};
