import { inLanguage, type Quote, quoteSource } from "@savana/core";
import type { QueryStatus } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { quoteTypeface } from "../../constants/quoteTypeface";
import { useDailyQuote } from "../../hooks/daily/useDailyQuote";
import { useLanguage } from "../../hooks/useLanguage";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { ShareQuoteSheet } from "./ShareQuoteSheet";

// A longer quote starts folded, so that it does not push "Continue listening" out of reach.
const LONGEST_UNFOLDED = 280;
const FOLDED_LINES = 5;

function QuoteWords({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const text = inLanguage(quote, "text", language);
  const [wasUnfolded, setWasUnfolded] = useState(false);
  const isFolded = text.length > LONGEST_UNFOLDED && !wasUnfolded;
  return (
    <>
      <Text
        variant="title"
        style={quoteTypeface(text, 21)}
        numberOfLines={isFolded ? FOLDED_LINES : undefined}
      >
        {text}
      </Text>
      <Text variant="secondary" tone="muted">
        {quoteSource(quote, language)}
      </Text>
      {isFolded && (
        <Button
          variant="soft"
          size="small"
          label={t("quote.readAll")}
          onPress={() => setWasUnfolded(true)}
        />
      )}
    </>
  );
}

function NoQuote({ status }: { status: QueryStatus }): ReactNode {
  const { t } = useTranslation();
  if (status !== "pending") {
    return <Text tone="muted">{t(status === "error" ? "quote.notLoaded" : "quote.none")}</Text>;
  }
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} className="gap-3.5 py-1.5">
      <View className="h-4 rounded-full bg-control" />
      <View className="h-4 w-3/4 rounded-full bg-control" />
      <View className="h-3 w-1/3 rounded-full bg-control" />
    </View>
  );
}

/** Overlaps the foot of Home's scene. */
export function QuoteCard(): ReactNode {
  const { t } = useTranslation();
  const { quote, status } = useDailyQuote();
  const [quoteToShare, setQuoteToShare] = useState<Quote | null>(null);

  return (
    <Card className="mx-gutter">
      <View className="min-h-target flex-row items-center pl-4 pr-1">
        <Text role="heading" variant="secondary" strong tone="accentText" className="flex-1">
          {t("quote.heading")}
        </Text>
        {quote && (
          <IconButton
            icon="share-variant-outline"
            iconSize={22}
            tone="muted"
            label={t("quote.share")}
            onPress={() => setQuoteToShare(quote)}
          />
        )}
      </View>
      <View className="gap-2 px-4 pb-4">
        {quote ? <QuoteWords key={quote.id} quote={quote} /> : <NoQuote status={status} />}
      </View>
      {quoteToShare && (
        <ShareQuoteSheet quote={quoteToShare} onClose={() => setQuoteToShare(null)} />
      )}
    </Card>
  );
}
