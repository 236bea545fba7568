import { useEffect } from "react";
import { View } from "react-native";

/** Allows one mounted view at a time, and reports codes only to a mounted view, as a device does. */
export function createFakeCamera({ permission: initialPermission = "granted" } = {}) {
  let permission = initialPermission;
  let promptAnswer = "granted";
  let mountedProps = null;

  function FakeCameraView(props) {
    useEffect(() => {
      if (mountedProps) throw new Error("a second camera view was mounted");
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    });
    return (
      <View style={[props.style, { backgroundColor: props.isTorchOn ? "#5B6B75" : "#2E3A41" }]} />
    );
  }

  return {
    CameraView: FakeCameraView,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = promptAnswer;
      return permission;
    },

    /** Reports one frame. `bounds` is `{ origin, size }` in view points; without it the code is centered. */
    showCode: (text, bounds) => mountedProps?.onCode({ text, bounds }),
    failToStart: () => mountedProps?.onUnavailable(),
    /** Returns `{ isTorchOn, isZoomed }`, or null while no view is mounted. */
    getViewState: () =>
      mountedProps && { isTorchOn: mountedProps.isTorchOn, isZoomed: mountedProps.isZoomed },
    setPermission(status) {
      permission = status;
    },
    setPromptAnswer(status) {
      promptAnswer = status;
    },
  };
}
