// iOS has no `adb reverse`, so an iPhone reaches the loopback-only emulators through this relay.
import { readFileSync } from "node:fs";
import { isIPv4 } from "node:net";
import { forwardPort } from "./forwardPort.mjs";

const [address] = process.argv.slice(2);
if (!isIPv4(address ?? "")) {
  console.error("Usage: npm run ios:forward -- ADDRESS (this computer's IPv4 address on Wi-Fi)");
  process.exit(1);
}

const ports = Object.values(
  JSON.parse(readFileSync(new URL("../emulatorPorts.json", import.meta.url))),
);

try {
  await Promise.all(ports.map((port) => forwardPort({ address, port, targetPort: port })));
  console.log(`Ports ${ports.join(", ")} are open to the network on ${address}. Ctrl-C stops.`);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
