import { type SceneName } from "@savana/core";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { Button, type ButtonProps } from "./Button";
import { Scene } from "./Scene";
import { Text } from "./Text";

// On a shorter screen the picture shrinks, to leave the words in sight.
const LEAST_TALL_HEIGHT = 700;

interface EmptyStateProps {
  scene: SceneName;
  title: string;
  message?: string;
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({ scene, title, message, action }: EmptyStateProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const isTall = useWindowDimensions().height >= LEAST_TALL_HEIGHT;
  return (
    <View className={`items-center gap-2 px-8 ${isTall ? "py-10" : "py-5"}`}>
      {!isTextLarge && (
        <Scene name={scene} className={`rounded-full ${isTall ? "mb-3 h-36 w-36" : "h-24 w-24"}`} />
      )}
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button variant="soft" className="mt-4" {...action} />}
    </View>
  );
}
