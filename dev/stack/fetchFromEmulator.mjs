/** Uses a new connection: a request on a pooled one fails if the emulator is just closing it. */
export const fetchFromEmulator = (url, { headers, ...options }) =>
  fetch(url, { ...options, headers: { ...headers, Connection: "close" } });
