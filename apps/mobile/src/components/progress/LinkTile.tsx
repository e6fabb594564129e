import type { ReactNode } from "react";
import { Card } from "../common/Card";
import { Icon, type IconName } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

interface LinkTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** Shares a wrapping row with its neighbour, or takes the whole of it when the words are long. */
export function LinkTile({ icon, label, onPress }: LinkTileProps): ReactNode {
  return (
    <Card className="min-w-[46%] max-w-full grow">
      <Touchable
        onPress={() => onPress()}
        className="min-h-button flex-row items-center gap-2.5 pl-4 pr-2 py-2"
      >
        <Icon name={icon} tone="accentText" />
        <Text variant="secondary" strong className="shrink">
          {label}
        </Text>
      </Touchable>
    </Card>
  );
}
