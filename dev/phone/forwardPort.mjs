import { once } from "node:events";
import net from "node:net";
import { pipeline } from "node:stream";

/** Relays connections to `address`:`port` to `targetPort` on loopback. Resolves with the server. */
export const forwardPort = async ({ address, port, targetPort }) => {
  const server = net.createServer((phoneSocket) => {
    const emulatorSocket = net.connect(targetPort, "127.0.0.1");
    pipeline(phoneSocket, emulatorSocket, phoneSocket, () => emulatorSocket.destroy());
  });
  await once(server.listen(port, address), "listening");
  return server;
};
