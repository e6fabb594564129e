import { inLanguage, type Quote, quoteSource } from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, View } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { QuotePicture } from "./QuotePicture";

const PICTURE_PIXELS = 1080;

/** A long quote makes a tall picture, which would push the buttons off a small screen. */
function previewWidthFor(words: string): number {
  return words.length > 300 ? 170 : 240;
}

export function ShareQuoteSheet({ quote, onClose }: { quote: Quote; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { device, overlays } = useServices();
  const language = useLanguage();
  const words = `${inLanguage(quote, "text", language)}\n— ${quoteSource(quote, language)}`;
  const picture = useRef<View>(null);
  const pictureWidth = PICTURE_PIXELS / PixelRatio.get();

  const onError = (): void => overlays.toast(t("quote.couldNotShare"));
  const sharing = useMutation({
    mutationFn: (view: View) => device.pictures.share(view, t("quote.share")),
    onSuccess: onClose,
    onError,
  });

  return (
    <>
      <Sheet title={t("quote.share")} onClose={onClose}>
        <View className="gap-1 px-gutter">
          <View
            accessible
            role="img"
            aria-label={words}
            className="mb-4 mt-1 self-center overflow-hidden rounded-card"
          >
            <QuotePicture quote={quote} width={previewWidthFor(words)} />
          </View>
          <Button
            icon="image-outline"
            label={t("quote.sharePicture")}
            isBusy={sharing.isPending}
            onPress={() => picture.current && sharing.mutate(picture.current)}
          />
          <Button
            variant="plain"
            label={t("quote.shareWords")}
            onPress={() => void device.shareText(words).then(onClose, onError)}
          />
        </View>
      </Sheet>
      {/* The copy that is sent lies beside the screen, so that a small phone's is just as sharp. */}
      <View
        ref={picture}
        aria-hidden
        collapsable={false}
        className="absolute bottom-0"
        style={{ left: -2 * pictureWidth, width: pictureWidth }}
      >
        <QuotePicture quote={quote} width={pictureWidth} />
      </View>
    </>
  );
}
