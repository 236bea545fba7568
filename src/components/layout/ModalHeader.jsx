import { useNavigation } from "@react-navigation/native";

import { HeaderBar } from "@/components/layout/HeaderBar";
import { getText } from "@/utils/locale";

/** The header of a screen that covers the tabs. */
export function ModalHeader(props) {
  const navigation = useNavigation();
  const closeAction = {
    icon: "close",
    label: getText("common.close"),
    onPress: () => navigation.goBack(),
  };
  return <HeaderBar leadingAction={closeAction} {...props} />;
}
