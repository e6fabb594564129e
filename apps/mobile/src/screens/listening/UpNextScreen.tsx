import { type StaticScreenProps, useIsFocused } from "@react-navigation/native";
import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { useStore } from "zustand";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { IconButton } from "../../components/common/IconButton";
import { Notice } from "../../components/common/Notice";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { Subheading } from "../../components/common/SectionHeading";
import { ItemRow } from "../../components/library/ItemRow";
import { ShortDetails } from "../../components/library/ShortDetails";
import { QueuedRow } from "../../components/upNext/QueuedRow";
import { QueueSummary } from "../../components/upNext/QueueSummary";
import { useLibraryAction } from "../../hooks/listening/useLibraryAction";
import { useQueueActions, useUpNext } from "../../hooks/listening/useUpNext";
import { useCurrentTalk } from "../../hooks/player/usePlayer";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";

function ClearButton(): ReactNode {
  const { t } = useTranslation();
  const { overlays, playback } = useServices();

  async function clear(): Promise<void> {
    const isConfirmed = await overlays.confirm({
      title: t("upNext.clearQuestion"),
      message: t("upNext.clearHint"),
      confirmLabel: t("upNext.clear"),
    });
    if (isConfirmed) playback.upNext.clear();
  }

  return <IconButton icon="playlist-remove" label={t("upNext.clear")} onPress={clear} />;
}

function OfferToQueue({ item }: { item: ContentSummary }): ReactNode {
  const title = inLanguage(item, "title", useLanguage());
  const actions = useQueueActions(item);
  if (actions.length === 0) return null;
  return (
    <Notice icon="headphones" title={title} className="mx-gutter mb-2">
      {actions.map((action) => (
        <Button
          key={action.label}
          variant="plain"
          size="small"
          className="grow bg-surface"
          {...action}
        />
      ))}
    </Notice>
  );
}

/** `from` is the talk whose page led here, which can then be added. */
export function UpNextScreen({ route }: StaticScreenProps<{ from?: ContentSummary }>): ReactNode {
  const { t } = useTranslation();
  const { nextTalk, upNext } = useServices().playback;
  const { from } = route.params;
  const inPlayer = useCurrentTalk();
  const current = useStore(nextTalk.store, ({ isCurrentOver }) =>
    isCurrentOver ? null : inPlayer,
  );
  const queue = useUpNext();
  const openLibrary = useLibraryAction();
  const isFocused = useIsFocused();
  const scrollView = useAnimatedRef<Animated.ScrollView>();

  return (
    <Screen>
      <PageHeader title={t("upNext.title")}>{queue.length > 0 && <ClearButton />}</PageHeader>
      <Animated.ScrollView ref={scrollView}>
        {from && !queue.some(({ id }) => id === from.id) && <OfferToQueue item={from} />}
        {queue.length > 0 && <QueueSummary queue={current ? [current, ...queue] : queue} />}
        {current && (
          <>
            <Subheading title={t("upNext.playing")} />
            <ItemRow item={current} details={<ShortDetails item={current} />} />
          </>
        )}
        {queue.length === 0 ? (
          <EmptyState
            scene="moon"
            title={t("upNext.empty")}
            message={t("upNext.emptyHint")}
            action={openLibrary}
          />
        ) : (
          <View className="pb-4">
            {current && <Subheading title={t("upNext.then")} />}
            <OfflineBanner message={t("upNext.offline")} />
            <Sortable.Grid
              // The library's gestures stop working on a screen that has been covered.
              key={String(isFocused)}
              customHandle
              data={queue}
              scrollableRef={scrollView}
              overDrag="vertical"
              activeItemScale={1}
              dragActivationDelay={0}
              // By default, a drag is dropped if it moves 5 points before its first frame.
              dragActivationFailOffset={Infinity}
              renderItem={({ item, index }) => (
                <QueuedRow item={item} index={index} hasPlayButton={!current && index === 0} />
              )}
              onDragEnd={({ key, toIndex }) => upNext.move(key, toIndex)}
            />
          </View>
        )}
      </Animated.ScrollView>
    </Screen>
  );
}
