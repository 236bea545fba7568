import { Camera } from "expo-camera";

import { createCameraAdapter } from "./camera";

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: () => null,
}));

const BOUNDS = { origin: { x: 180, y: 280 }, size: { width: 40, height: 40 } };
const camera = createCameraAdapter();

/** Returns the props that the adapter's view gives to expo-camera's. */
function getNativeProps(props) {
  return camera.CameraView(props).props;
}

function listReportedCodes(result) {
  const codes = [];
  getNativeProps({ onCode: (code) => codes.push(code) }).onBarcodeScanned(result);
  return codes;
}

test.each([
  ["iOS's data", { data: "AB1" }, "AB1"],
  [
    "Android's raw value over its display value",
    { data: "5550100", raw: "tel:5550100" },
    "tel:5550100",
  ],
  ["Android's display value when it has no raw value", { data: "AB1", raw: "null" }, "AB1"],
])("reports %s, with the code's bounds", (_, result, text) => {
  expect(listReportedCodes({ ...result, bounds: BOUNDS })).toEqual([{ text, bounds: BOUNDS }]);
});

test("reports a Code 39 result of iOS, which has no bounds", () => {
  expect(listReportedCodes({ type: "code39", data: "AB1" })).toEqual([{ text: "AB1" }]);
});

test("reports nothing for an Android result without any value", () => {
  expect(listReportedCodes({ data: "null", raw: "null", bounds: BOUNDS })).toEqual([]);
});

test("scans the symbologies of lab labels, and not PDF417", () => {
  const { barcodeTypes } = getNativeProps({}).barcodeScannerSettings;

  expect(barcodeTypes).toEqual(expect.arrayContaining(["datamatrix", "qr", "code128", "code39"]));
  expect(barcodeTypes).not.toContain("pdf417");
});

test("turns the torch and the zoom on and off", () => {
  const onProps = getNativeProps({ isTorchOn: true, isZoomed: true });
  const offProps = getNativeProps({ isTorchOn: false, isZoomed: false });

  expect(onProps).toMatchObject({ enableTorch: true, zoom: 0.25 });
  expect(offProps).toMatchObject({ enableTorch: false, zoom: 0 });
});

test("reports a camera that fails to start", () => {
  const onUnavailable = jest.fn();

  getNativeProps({ onUnavailable }).onMountError({ message: "Camera could not be started" });

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test("reads the permission without asking for it", async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: "undetermined" });

  expect(await camera.getPermission()).toBe("undetermined");
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("resolves a request to the user's answer", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ status: "denied" });

  expect(await camera.requestPermission()).toBe("denied");
});
