import { useIsFocused, useNavigation } from "@react-navigation/native";
import { SHORTEST_SITTING_SEC } from "@savana/core";
import { type ReactNode, useEffect } from "react";
import { ScrollView } from "react-native";
import { Screen } from "../../components/common/Screen";
import { Theme } from "../../components/common/Theme";
import { Countdown } from "../../components/meditation/Countdown";
import { SittingClosing } from "../../components/meditation/SittingClosing";
import { SittingControls } from "../../components/meditation/SittingControls";
import { SittingLamp } from "../../components/meditation/SittingLamp";
import { useSitting } from "../../hooks/meditation/useSitting";
import { useServices } from "../../hooks/useServices";

export function SittingScreen(): ReactNode {
  const navigation = useNavigation();
  const { i18n, overlays, practice } = useServices();
  const isOver = useSitting(({ status }) => status === "over");
  const isLongEnough = useSitting(({ elapsedSec }) => elapsedSec >= SHORTEST_SITTING_SEC);
  const hasNothingToShow = useIsFocused() && isOver && !isLongEnough;

  useEffect(() => practice.awards.holdBack(), [practice]);
  useEffect(() => {
    if (!hasNothingToShow) return;
    overlays.toast(i18n.t("sitting.tooShort"));
    navigation.goBack();
  }, [hasNothingToShow, i18n, navigation, overlays]);

  return (
    <Theme name="dark" className="flex-1">
      <Screen background="ember">
        <ScrollView contentContainerClassName="grow items-center justify-evenly gap-4 px-gutter py-4">
          <SittingLamp />
          {isOver && isLongEnough ? (
            <SittingClosing />
          ) : (
            <>
              <Countdown />
              <SittingControls />
            </>
          )}
        </ScrollView>
      </Screen>
    </Theme>
  );
}
