import { EventEmitter, once } from "node:events";
import { createServer, request as sendRequest } from "node:http";
import { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { HOST } from "../stack/settings.mjs";
import { createListenerInterceptor } from "./createListenerInterceptor.mjs";
import { createListenerTracker } from "./createListenerTracker.mjs";

const isListenRequest = ({ url, method }) =>
  url.includes("/Listen/channel") && method !== "OPTIONS";

/** Calls `onResponse` with the upstream response, and closes `response` if either side fails. */
const forwardRequest = (request, response, onResponse) => {
  const { url, method, headers } = request;
  const upstreamRequest = sendRequest(url, { method, headers, agent: false }, onResponse);
  upstreamRequest.on("error", () => response.destroy());
  response.on("close", () => upstreamRequest.destroy());
  request.pipe(upstreamRequest);
};

/** Returns a copy of `request` whose `body` is the result of `rewriteBody`. */
const rewriteRequest = async (request, rewriteBody) => {
  const body = rewriteBody(await text(request));
  const { url, method } = request;
  const headers = { ...request.headers, "content-length": Buffer.byteLength(body) };
  return Object.assign(Readable.from(Buffer.from(body)), { url, method, headers, body });
};

const relayResponse = (upstreamResponse, response) => {
  response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers).flushHeaders();
  upstreamResponse.on("error", () => response.destroy());
  upstreamResponse.pipe(response);
};

/** Chromium resends a request whose connection closes before any response, so send the headers. */
const truncateResponse = (upstreamResponse, response) => {
  upstreamResponse.resume().on("end", () => {
    response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers).flushHeaders();
    response.socket?.end();
  });
};

/**
 * Starts the HTTP proxy that carries all traffic of one browser context. It reaches only the
 * preview and the emulators. Unlike request interception, it can also cut Firestore's open streams.
 */
export const startNetworkProxy = async (ports) => {
  const previewHost = `${HOST}:${ports.previewPort}`;
  const backendHosts = [ports.authPort, ports.firestorePort, ports.functionsPort].map(
    (port) => `${HOST}:${port}`,
  );
  const openBackendResponses = new Set();
  /** Replaces relayResponse for the next call of a function. */
  const responseHandlers = new Map();
  const calledFunctions = [];
  const listenerInterceptor = createListenerInterceptor();
  const backendTraffic = new EventEmitter();
  const listenerTracker = createListenerTracker();
  let backendState = "reachable";
  let latencyMs = 0;
  let stalledHandlers = [];

  const handleBackendRequest = (request, response) => {
    if (backendState === "unreachable") {
      response.destroy();
      return;
    }
    if (backendState === "stalled") {
      stalledHandlers.push(() => response.destroyed || handleBackendRequest(request, response));
      return;
    }
    if (isListenRequest(request)) {
      listenerTracker.recordRequest(request);
    }
    const { port, pathname } = new URL(request.url);
    const isCall = Number(port) === ports.functionsPort && request.method === "POST";
    const functionName = isCall ? pathname.split("/").at(-1) : null;
    if (functionName) {
      calledFunctions.push(functionName);
    }
    const sendResponse = responseHandlers.get(functionName) ?? relayResponse;
    responseHandlers.delete(functionName);

    openBackendResponses.add(response);
    response.on("close", () => openBackendResponses.delete(response));
    backendTraffic.emit("request", request);
    forwardRequest(request, response, (upstream) => {
      backendTraffic.emit("response", upstream);
      sendResponse(upstream, response);
    });
  };

  const scheduleBackendRequest = (request, response) =>
    setTimeout(() => response.destroyed || handleBackendRequest(request, response), latencyMs);

  const server = createServer((request, response) => {
    const host = URL.parse(request.url)?.host;
    if (host === previewHost) {
      forwardRequest(request, response, (upstream) => relayResponse(upstream, response));
    } else if (!backendHosts.includes(host)) {
      response.destroy();
    } else if (request.url.includes("TYPE=terminate")) {
      // A terminated channel would no longer accept the requests of removeListeners.
      response.end();
    } else if (isListenRequest(request) && request.method === "POST") {
      rewriteRequest(request, listenerInterceptor.rewriteBody).then(
        (rewrittenRequest) => scheduleBackendRequest(rewrittenRequest, response),
        () => response.destroy(),
      );
    } else {
      scheduleBackendRequest(request, response);
    }
  });
  await once(server.listen(0, HOST), "listening");

  return {
    url: `http://${HOST}:${server.address().port}`,
    calledFunctions,
    interceptListeners: listenerInterceptor.start,
    /** Emits "request" and "response" with the stream of each backend message. */
    backendTraffic,

    /** Adds `delayMs` to the round trip of every backend request. */
    setLatency: (delayMs) => {
      latencyMs = delayMs;
    },

    /** @param {"reachable" | "unreachable" | "stalled"} state */
    setBackendState: (state) => {
      backendState = state;
      if (state !== "reachable") {
        openBackendResponses.forEach((response) => response.destroy());
      }
      const handlers = stalledHandlers;
      stalledHandlers = [];
      handlers.forEach((handler) => handler());
    },

    dropNextResponse: (functionName) => {
      responseHandlers.set(functionName, truncateResponse);
    },

    /** Resolves, once the server has responded, with a function that delivers the response. */
    delayNextResponse: (functionName) =>
      new Promise((resolve) => {
        responseHandlers.set(functionName, (upstreamResponse, response) =>
          resolve(() => relayResponse(upstreamResponse, response)),
        );
      }),

    close: () => {
      server.close();
      server.closeAllConnections();
      return listenerTracker.removeListeners();
    },
  };
};
