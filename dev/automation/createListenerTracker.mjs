import { fetchFromEmulator } from "../stack/fetchFromEmulator.mjs";

const REMOVAL_TIMEOUT_MS = 2000;

const createChannel = () => ({ url: null, messageCount: 0, targetIds: new Set() });

const recordMessages = (channel, body) => {
  const form = new URLSearchParams(body);
  const count = Number(form.get("count"));
  for (let index = 0; index < count; index += 1) {
    const { addTarget, removeTarget } = JSON.parse(form.get(`req${index}___data__`));
    if (addTarget) {
      channel.targetIds.add(addTarget.targetId);
    }
    channel.targetIds.delete(removeTarget);
  }
  channel.messageCount = Math.max(channel.messageCount, Number(form.get("ofs")) + count);
};

const removeTargets = ({ url, messageCount, targetIds }) => {
  const database = url.searchParams.get("database");
  const body = new URLSearchParams({ count: targetIds.size, ofs: messageCount });
  [...targetIds].forEach((removeTarget, index) =>
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  url.searchParams.set("RID", Number(url.searchParams.get("RID")) + 1);
  return fetchFromEmulator(url, {
    method: "POST",
    body,
    signal: AbortSignal.timeout(REMOVAL_TIMEOUT_MS),
  });
};

/**
 * Tracks the Firestore listeners of one browser context. The emulator keeps evaluating a listener
 * after its WebChannel has closed, so without `removeListeners` each test slows all later writes.
 */
export const createListenerTracker = () => {
  const channelsBySessionId = new Map();
  let newestChannel;

  return {
    /** A channel's first request has no session ID; the next request brings it. */
    recordRequest: ({ url, body }) => {
      const requestUrl = new URL(url);
      const sessionId = requestUrl.searchParams.get("SID");
      if (!sessionId) {
        newestChannel = createChannel();
      } else if (!channelsBySessionId.has(sessionId)) {
        channelsBySessionId.set(sessionId, newestChannel);
        newestChannel.url.searchParams.set("SID", sessionId);
      }
      if (body) {
        const channel = channelsBySessionId.get(sessionId) ?? newestChannel;
        channel.url = requestUrl;
        recordMessages(channel, body);
      }
    },

    /** A channel that the emulator has already expired cannot be cleaned, which is no failure. */
    removeListeners: () => Promise.allSettled([...channelsBySessionId.values()].map(removeTargets)),
  };
};
