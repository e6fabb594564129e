import type { SceneName } from "@savana/core";
import { type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useOnShrink } from "../../hooks/useOnShrink";
import { PageHeader } from "../common/PageHeader";
import { Scene } from "../common/Scene";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";

interface AccountPageProps {
  title: string;
  scene: SceneName;
  heading: string;
  message: string;
  children: ReactNode;
}

/** A page that asks one thing: a small picture, a few words, then the field and its buttons. */
export function AccountPage({
  title,
  scene,
  heading,
  message,
  children,
}: AccountPageProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const formTop = useRef(0);

  // On a small phone the keyboard leaves room for the field and its button, but not for the words.
  const keepFormInView = useOnShrink(() => scroller.current?.scrollTo({ y: formTop.current }));

  return (
    <Screen>
      <PageHeader title={title} />
      <ScrollView
        ref={scroller}
        onLayout={keepFormInView}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-gutter pb-6 pt-2"
      >
        <View className="items-center gap-1 pb-3">
          <Scene name={scene} className="mb-2 h-20 w-20 rounded-full" />
          <Text variant="heading" role="heading" className="text-center">
            {heading}
          </Text>
          <Text tone="muted" className="self-stretch text-center">
            {message}
          </Text>
        </View>
        <View
          className="gap-3 pt-2"
          onLayout={({ nativeEvent }) => (formTop.current = nativeEvent.layout.y)}
        >
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
