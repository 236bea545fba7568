import { Camera, CameraView } from "expo-camera";
import { Platform } from "react-native";

// pdf417 is left out: it can crash the iOS scanner.
const SCANNER_SETTINGS = {
  barcodeTypes: [
    "datamatrix",
    "qr",
    "code128",
    "code39",
    "code93",
    "ean13",
    "ean8",
    "upc_a",
    "upc_e",
    "itf14",
    "codabar",
    "aztec",
  ],
};

// `zoom` is a fraction of the device's range, exponential on iOS and linear on Android. These give
// about 2x, which lets a small code be read from beyond the lens's minimum focus distance.
const ZOOM_FRACTION = Platform.OS === "ios" ? 0.15 : 0.25;

/** Android's `data` is a display value, and it reports an absent value as the string "null". */
function getCodeText({ data, raw }) {
  return [raw, data].find((text) => text && text !== "null");
}

/**
 * `bounds` is in this view's points on both platforms. iOS decodes Code 39 and Codabar with ZXing,
 * which reports none, and gives a zero size for a code without corner points.
 */
function DeviceCameraView({ isTorchOn, isZoomed, onCode, onUnavailable, style }) {
  function handleResult(result) {
    const text = getCodeText(result);
    if (text) onCode({ text, bounds: result.bounds });
  }

  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      zoom={isZoomed ? ZOOM_FRACTION : 0}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleResult}
      onMountError={onUnavailable}
      style={style}
    />
  );
}

export function createCameraAdapter() {
  return {
    CameraView: DeviceCameraView,
    getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  };
}
