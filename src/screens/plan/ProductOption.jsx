import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/card/ListRow";
import { RadioMark } from "@/components/input/RadioMark";
import { AppText } from "@/components/text/AppText";
import { RADII } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { joinLabelParts } from "@/utils/displayText";
import { getText } from "@/utils/locale";

export function ProductOption({ product, isSelected, onPress }) {
  const colors = useColors();
  const title = getText(`plan.${product.period}`);
  const price = getText(`upgrade.price.${product.period}`, product);
  const trialNote = product.trialDayCount && getText("upgrade.trial", product);
  return (
    <View style={[styles.option, { borderColor: isSelected ? colors.primary : colors.divider }]}>
      <ListRow
        role="radio"
        isChecked={isSelected}
        title={title}
        subtitle={trialNote}
        subtitleColor="success"
        label={joinLabelParts(title, price, trialNote)}
        leading={<RadioMark isChecked={isSelected} />}
        trailing={<AppText variant="bodyStrong">{price}</AppText>}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ option: { borderWidth: 2, borderRadius: RADII.card } });
