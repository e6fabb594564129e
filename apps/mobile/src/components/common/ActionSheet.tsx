import type { ReactNode } from "react";
import { View } from "react-native";
import type { Action } from "../../hooks/action";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

interface ActionSheetProps {
  title: string;
  actions: Action[];
  onClose(): void;
}

/** A menu. Choosing an action closes it. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="px-1">
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
