import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { ListRow } from "./list-row";
import { Sheet } from "./sheet";

export type MenuItem = {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

type Props = {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  /** `false` stands for an item that does not apply. */
  items: (MenuItem | false)[];
  onClose: () => void;
};

export function MenuSheet({ items, ...sheetProps }: Props) {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.items}>
        {items
          .filter((item) => item !== false)
          .map(({ icon, label, description, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              titleColor={isDestructive ? "error" : "text"}
              leading={
                <IconTile icon={icon} size={36} tone={isDestructive ? "error" : "primary"} />
              }
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  items: { marginHorizontal: -SCREEN_MARGIN },
});
