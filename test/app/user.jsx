import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, AppState, Dimensions } from "react-native";

import { App } from "@/App";

// What a user does to the rendered app. Each action resolves once the app has reacted to it.

export const PHONE_WINDOW = { width: 390, height: 844, fontScale: 1 };
export const MAP_WIDTH = 350;
export const SCANNER_SIZE = { width: 390, height: 400 };

const LAYOUTS_BY_TEST_ID = { boxMap: { width: MAP_WIDTH }, scanner: SCANNER_SIZE };
const SETTLE_STEP_MS = 150;
const SETTLE_STEP_COUNT = 4;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending timers and queries, and lays out the views that wait for their size. */
export async function waitUntilSettled() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await advanceTime(SETTLE_STEP_MS);
    for (const view of screen.root?.findAll(isMeasuredView) ?? []) {
      const layout = LAYOUTS_BY_TEST_ID[view.props.testID];
      act(() => view.props.onLayout({ nativeEvent: { layout } }));
    }
  }
}

function isMeasuredView(node) {
  return typeof node.type === "string" && node.props.testID in LAYOUTS_BY_TEST_ID;
}

/** Runs `action`, which changes the app from outside, such as a call to a fake adapter. */
export async function runAndSettle(action) {
  await act(async () => void action());
  await waitUntilSettled();
}

function setWindow(window) {
  Dimensions.set({ window: { ...PHONE_WINDOW, scale: 2, ...window } });
}

export function resizeWindow(window) {
  return runAndSettle(() => setWindow(window));
}

export async function launchApp(adapters, { window } = {}) {
  setWindow(window);
  AppState.currentState = "active";
  AppState.addEventListener.mockClear();
  AccessibilityInfo.addEventListener.mockClear();
  render(<App adapters={adapters} />);
  await advanceTime(SETTLE_STEP_MS);
  await waitUntilSettled();
}

/** `state` is "active" or "background". */
export function setAppState(state) {
  AppState.currentState = state;
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  return runAndSettle(() => listeners.forEach(([, listener]) => listener(state)));
}

export function enableReducedMotion() {
  const listeners = AccessibilityInfo.addEventListener.mock.calls
    .filter(([eventName]) => eventName === "reduceMotionChanged")
    .map(([, listener]) => listener);
  return runAndSettle(() => listeners.forEach((listener) => listener(true)));
}

export function getControl(name, role = "button") {
  return screen.getByRole(role, { name });
}

export function getCell(cellLabel) {
  return screen.getByLabelText(new RegExp(`^${cellLabel}, `));
}

export function pressControl(name, role) {
  const control = getControl(name, role);
  return runAndSettle(() => fireEvent.press(control));
}

export function pressTab(name) {
  return pressControl(new RegExp(`^${name}`), "tab");
}

/** Activates a map cell as a screen reader does. Touches are covered by the gesture tests. */
export function pressCell(cellLabel, actionName = "activate") {
  const cell = getCell(cellLabel);
  return runAndSettle(() =>
    fireEvent(cell, "accessibilityAction", { nativeEvent: { actionName } }),
  );
}

export function typeText(label, text) {
  const field = screen.getByLabelText(label);
  return runAndSettle(() => fireEvent.changeText(field, text));
}

export function scanCode(adapters, text, bounds) {
  return runAndSettle(() => adapters.camera.showCode(text, bounds));
}

/** Opens a box's map from the Freezers screen. The defaults are the factories' names. */
export async function openBox({
  freezerName = "ULT-1",
  rackName = "Rack B",
  boxName = "Plasma 2026",
} = {}) {
  for (const name of [freezerName, rackName, boxName]) await pressControl(new RegExp(`^${name}, `));
}

export function getLastAnnouncement() {
  return AccessibilityInfo.announceForAccessibility.mock.lastCall[0];
}
