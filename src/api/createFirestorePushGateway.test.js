import createFirestorePushGateway from "./createFirestorePushGateway";
import { watchAnnouncements } from "./services/announcementService";

jest.mock("./services/announcementService");

const OLD = { id: "old", sentAt: 1000 };
const FIRST = { id: "first", sentAt: 2000 };
const SECOND = { id: "second", sentAt: 3000 };

const registerGateway = () => {
  const stopWatching = jest.fn();
  watchAnnouncements.mockReset().mockReturnValue(stopWatching);
  const gateway = createFirestorePushGateway();
  const deliveredIds = [];
  const unsubscribe = gateway.onMessage(({ id }) => deliveredIds.push(id));
  const unregister = gateway.register();
  const emitSnapshot = watchAnnouncements.mock.calls[0][1].onData;
  return { gateway, deliveredIds, emitSnapshot, stopWatching, unregister, unsubscribe };
};

test("does not deliver the announcements that exist at registration", () => {
  const { deliveredIds, emitSnapshot } = registerGateway();

  emitSnapshot([FIRST, OLD]);

  expect(deliveredIds).toEqual([]);
});

test("delivers the club's very first announcement", () => {
  const { deliveredIds, emitSnapshot } = registerGateway();
  emitSnapshot([]);

  emitSnapshot([FIRST]);

  expect(deliveredIds).toEqual(["first"]);
});

test("delivers an announcement once when its snapshot repeats", () => {
  const { deliveredIds, emitSnapshot } = registerGateway();
  emitSnapshot([OLD]);

  emitSnapshot([FIRST, OLD]);
  emitSnapshot([FIRST, OLD]);

  expect(deliveredIds).toEqual(["first"]);
});

test("delivers several new announcements oldest first", () => {
  const { deliveredIds, emitSnapshot } = registerGateway();
  emitSnapshot([OLD]);

  emitSnapshot([SECOND, FIRST, OLD]);

  expect(deliveredIds).toEqual(["first", "second"]);
});

test("does not deliver an older announcement that a deletion brings into the query", () => {
  const { deliveredIds, emitSnapshot } = registerGateway();
  emitSnapshot([SECOND, FIRST]);

  emitSnapshot([FIRST, OLD]);

  expect(deliveredIds).toEqual([]);
});

test("never delivers what was sent while it was disabled", () => {
  const { gateway, deliveredIds, emitSnapshot } = registerGateway();
  emitSnapshot([]);
  gateway.setEnabled(false);
  emitSnapshot([FIRST]);

  gateway.setEnabled(true);
  emitSnapshot([SECOND, FIRST]);

  expect(deliveredIds).toEqual(["second"]);
});

test("stops calling a handler that has unsubscribed", () => {
  const { deliveredIds, emitSnapshot, unsubscribe } = registerGateway();
  emitSnapshot([]);

  unsubscribe();
  emitSnapshot([FIRST]);

  expect(deliveredIds).toEqual([]);
});

test("stops its listener when it is unregistered", () => {
  const { stopWatching, unregister } = registerGateway();

  unregister();

  expect(stopWatching).toHaveBeenCalledTimes(1);
});
