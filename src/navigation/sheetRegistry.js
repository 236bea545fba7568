import { MenuSheet } from "@/components/sheet/MenuSheet";
import { EditAliquotSheet } from "@/screens/aliquots/EditAliquotSheet";
import { PositionSheet } from "@/screens/aliquots/PositionSheet";
import { MoveBoxSheet } from "@/screens/boxes/MoveBoxSheet";
import { CheckoutSheet } from "@/screens/custody/CheckoutSheet";
import { DueDateSheet } from "@/screens/custody/DueDateSheet";
import { LogFilterSheet } from "@/screens/custody/LogFilterSheet";
import { ReturnSheet } from "@/screens/custody/ReturnSheet";
import { UpgradeSheet } from "@/screens/plan/UpgradeSheet";
import { MoveRackSheet } from "@/screens/racks/MoveRackSheet";
import { SamplePickerSheet } from "@/screens/samples/SamplePickerSheet";
import { BarcodeScanSheet } from "@/screens/scan/BarcodeScanSheet";
import { ReturnVolumeSheet } from "@/screens/scan/ReturnVolumeSheet";
import { DefaultHolderSheet } from "@/screens/settings/DefaultHolderSheet";
import { ReminderTimeSheet } from "@/screens/settings/ReminderTimeSheet";

/** The sheets that `openSheet` opens by name. */
export const SHEETS = {
  barcodeScan: BarcodeScanSheet,
  checkout: CheckoutSheet,
  defaultHolder: DefaultHolderSheet,
  dueDate: DueDateSheet,
  editAliquot: EditAliquotSheet,
  logFilter: LogFilterSheet,
  menu: MenuSheet,
  moveBox: MoveBoxSheet,
  moveRack: MoveRackSheet,
  position: PositionSheet,
  reminderTime: ReminderTimeSheet,
  return: ReturnSheet,
  returnVolume: ReturnVolumeSheet,
  samplePicker: SamplePickerSheet,
  upgrade: UpgradeSheet,
};
