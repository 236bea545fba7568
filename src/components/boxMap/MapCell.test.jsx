import { fireEvent, render, screen } from "@testing-library/react-native";

import { MapCell } from "@/components/boxMap/MapCell";

test("VoiceOver's double tap activates the cell", () => {
  const onAction = jest.fn();
  render(<MapCell row={1} col={2} pitch={40} label="B3, empty" onAction={onAction} />);

  fireEvent(screen.getByLabelText("B3, empty"), "accessibilityTap");

  expect(onAction).toHaveBeenCalledWith("activate", { row: 1, col: 2 });
});
