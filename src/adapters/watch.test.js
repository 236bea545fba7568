import { requireOptionalNativeModule } from "expo";
import { createWatchAdapter } from "./watch";

jest.mock("expo", () => ({ requireOptionalNativeModule: jest.fn() }));

function createAdapter(bridge) {
  requireOptionalNativeModule.mockReturnValue(bridge);
  return createWatchAdapter();
}

test("is unavailable and has no messages without the native module", async () => {
  const watch = createAdapter(null);

  expect(await watch.isAvailable()).toBe(false);
  expect(await watch.listMessages()).toEqual([]);
});

test("has the same methods with and without the native module", () => {
  expect(Object.keys(createAdapter(null))).toEqual(Object.keys(createAdapter({})));
});

test("lists the native inbox", async () => {
  const messages = [{ id: "1", payload: "{}" }];
  const watch = createAdapter({ listMessages: async () => messages });

  expect(await watch.listMessages()).toEqual(messages);
});

test.each(["publishSnapshot", "sendResult", "acknowledgeMessage"])(
  "%s passes its string to the native module",
  async (method) => {
    const bridge = { [method]: jest.fn() };

    await createAdapter(bridge)[method]("text");

    expect(bridge[method]).toHaveBeenCalledWith("text");
  },
);

test("forwards sync requests until unsubscribed", () => {
  const nativeListeners = {};
  const watch = createAdapter({
    addListener: (eventName, nativeListener) => {
      nativeListeners[eventName] = nativeListener;
      return { remove: () => delete nativeListeners[eventName] };
    },
  });
  const listener = jest.fn();

  const unsubscribe = watch.subscribe(listener);
  nativeListeners.onSyncNeeded();
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(nativeListeners).toEqual({});
});
