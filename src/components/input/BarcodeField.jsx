import { FormTextField } from "@/components/input/TextField";
import { openSheet } from "@/hooks/store/overlayStore";
import { getText } from "@/utils/locale";

export function BarcodeField({ form }) {
  const scanAction = {
    icon: "barcode-scan",
    label: getText("scanner.scanBarcode"),
    onPress: () => openSheet("barcodeScan", { onScan: (text) => form.setField("barcode", text) }),
  };
  return (
    <FormTextField
      form={form}
      name="barcode"
      label={getText("field.barcode")}
      isCode
      action={scanAction}
    />
  );
}
