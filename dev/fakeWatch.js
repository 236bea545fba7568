import { v4 as createUuid } from "uuid";

const MAX_PAYLOAD_BYTES = 65_536;

function assertTransferable(payload) {
  if (typeof payload !== "string") throw new Error(`payload is ${typeof payload}, expected string`);
  const byteCount = new TextEncoder().encode(payload).length;
  if (byteCount > MAX_PAYLOAD_BYTES) {
    throw new Error(`payload has ${byteCount} bytes, the limit is ${MAX_PAYLOAD_BYTES}`);
  }
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function applyQueue(aliquot, queue) {
  const action = queue.findLast(({ aliquotId }) => aliquotId === aliquot.id);
  if (!action) return { ...aliquot, isQueued: false };
  const status = action.type === "checkout" ? "out" : "in";
  return { ...aliquot, status, dueAt: null, isQueued: true };
}

/**
 * The phone's watch adapter, with the watch's side under `wearable`. The two exchange the messages
 * of docs/watch.md. While offline, transfers wait in order and only the latest snapshot is kept.
 */
export function createFakeWatch({ clock }) {
  const phoneListeners = new Set();
  const stateListeners = new Set();
  const inTransit = { actions: [], results: [], snapshot: null };
  let inbox = [];
  let lastMessageId = 0;
  let state = { isOffline: false, snapshot: null, aliquots: [], queue: [], rejections: [] };

  function updateState(changes) {
    const { snapshot, queue } = { ...state, ...changes };
    const aliquots = (snapshot?.aliquots ?? []).map((aliquot) => applyQueue(aliquot, queue));
    state = { ...state, ...changes, aliquots };
    stateListeners.forEach((listener) => listener());
  }

  function receiveResult({ actionId, rejectionReason }) {
    const action = state.queue.find(({ id }) => id === actionId);
    if (!action) return;
    const newRejections = rejectionReason ? [{ ...action, rejectionReason }] : [];
    updateState({
      queue: state.queue.filter(({ id }) => id !== actionId),
      rejections: [...state.rejections, ...newRejections],
    });
  }

  function flushTransfers() {
    if (state.isOffline) return;
    if (inTransit.snapshot) updateState({ snapshot: JSON.parse(inTransit.snapshot) });
    inTransit.snapshot = null;
    inTransit.results.splice(0).forEach((payload) => receiveResult(JSON.parse(payload)));
    for (const payload of inTransit.actions.splice(0)) {
      lastMessageId += 1;
      inbox = [...inbox, { id: String(lastMessageId), payload }];
      phoneListeners.forEach((listener) => listener());
    }
  }

  function sendPayload(payload) {
    assertTransferable(payload);
    inTransit.actions.push(payload);
    flushTransfers();
  }

  function enqueueAction(type, { aliquotId, barcode }) {
    const at = clock.getNow().getTime();
    const action = { version: 1, id: createUuid(), type, at, aliquotId, barcode };
    const title = barcode ?? state.aliquots.find(({ id }) => id === aliquotId)?.name ?? null;
    updateState({ queue: [...state.queue, { ...action, title }] });
    sendPayload(JSON.stringify(action));
    return action;
  }

  return {
    isAvailable: async () => true,
    listMessages: async () => inbox,
    subscribe: (listener) => addListener(phoneListeners, listener),

    async publishSnapshot(payload) {
      assertTransferable(payload);
      inTransit.snapshot = payload;
      flushTransfers();
    },

    async sendResult(payload) {
      assertTransferable(payload);
      inTransit.results.push(payload);
      flushTransfers();
    },

    async acknowledgeMessage(messageId) {
      inbox = inbox.filter(({ id }) => id !== messageId);
    },

    wearable: {
      /** Returns the same object until the state changes. `aliquots` reflects queued actions. */
      getState: () => state,
      subscribe: (listener) => addListener(stateListeners, listener),

      /** `target` is `{ aliquotId }` or `{ barcode }`. Returns the action that was queued. */
      checkOutAliquot: (target) => enqueueAction("checkout", target),
      returnAliquot: (target) => enqueueAction("return", target),

      /** Sends any text as a message, such as a duplicate or a malformed action. */
      sendPayload,

      dismissRejection(actionId) {
        updateState({ rejections: state.rejections.filter(({ id }) => id !== actionId) });
      },

      setOffline(isOffline) {
        updateState({ isOffline });
        flushTransfers();
      },
    },
  };
}
