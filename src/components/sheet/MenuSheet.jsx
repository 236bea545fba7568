import { IconTile } from "@/components/card/IconTile";
import { ListRow } from "@/components/card/ListRow";
import { SheetFrame } from "@/components/sheet/SheetFrame";
import { SheetRows } from "@/components/sheet/SheetRows";
import { useSheet } from "@/contexts/SheetContext";

/** Each of `items` is `{ icon, label, description?, isDestructive?, onPress }`, or falsy. */
export function MenuSheet({ title, items }) {
  const { closeSheet } = useSheet();
  return (
    <SheetFrame title={title}>
      <SheetRows>
        {items.filter(Boolean).map(({ icon, label, description, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? "danger" : "text"}
            subtitle={description}
            leading={<IconTile icon={icon} tone={isDestructive ? "danger" : "primary"} />}
            onPress={() => {
              closeSheet();
              onPress();
            }}
          />
        ))}
      </SheetRows>
    </SheetFrame>
  );
}
