import type { StaticScreenProps } from "@react-navigation/native";
import { inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { Theme } from "../../components/common/Theme";
import { DownloadIconButton } from "../../components/downloads/DownloadIconButton";
import { OpenText } from "../../components/reader/OpenText";
import { TextSkeleton } from "../../components/reader/TextSkeleton";
import { TextUnavailable } from "../../components/reader/TextUnavailable";
import { useReaderLook } from "../../hooks/reader/useReaderLook";
import { useReadingText } from "../../hooks/reader/useReadingText";
import { useLanguage } from "../../hooks/useLanguage";

function Reader({ itemId }: { itemId: string }): ReactNode {
  const language = useLanguage();
  const { ink } = useReaderLook();
  const { item, text, error, retry } = useReadingText(itemId);
  if (item && text) return <OpenText item={item} text={text} />;
  return (
    <>
      <PageHeader title={item ? inLanguage(item, "title", language) : ""} tone={ink}>
        {item && <DownloadIconButton item={item} tone={ink} />}
      </PageHeader>
      {error ? <TextUnavailable error={error} onRetry={retry} /> : <TextSkeleton />}
    </>
  );
}

export function ReaderScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactNode {
  const { itemId } = route.params;
  const { page, isDark } = useReaderLook();
  return (
    <Theme name={isDark ? "dark" : "light"} className="flex-1">
      <Screen background={page}>
        <Reader key={itemId} itemId={itemId} />
      </Screen>
    </Theme>
  );
}
