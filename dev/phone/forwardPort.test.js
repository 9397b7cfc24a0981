import { once } from "node:events";
import net from "node:net";
import { forwardPort } from "./forwardPort.mjs";

const LOOPBACK = "127.0.0.1";
let echoServer;

beforeEach(async () => {
  echoServer = net.createServer((socket) => socket.pipe(socket));
  await once(echoServer.listen(0, LOOPBACK), "listening");
});

afterEach(() => {
  echoServer.close();
});

test("relays a request and its response", async () => {
  const targetPort = echoServer.address().port;
  const relay = await forwardPort({ address: LOOPBACK, port: 0, targetPort });
  const client = net.connect(relay.address().port, LOOPBACK);

  client.write("ping");
  const [response] = await once(client, "data");
  client.end();
  relay.close();

  expect(response.toString()).toBe("ping");
});

test("rejects when the port is in use", async () => {
  const { port } = echoServer.address();

  await expect(forwardPort({ address: LOOPBACK, port, targetPort: port })).rejects.toMatchObject({
    code: "EADDRINUSE",
  });
});
