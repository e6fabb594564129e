import { type SceneName } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "./Button";
import { Scene } from "./Scene";
import { Text } from "./Text";

interface EmptyStateProps {
  scene: SceneName;
  title: string;
  message?: string;
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({ scene, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-8 py-10">
      <Scene name={scene} className="mb-3 h-36 w-36 rounded-full" />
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
