import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { Screen } from "../../components/common/Screen";
import { SearchField } from "../../components/common/SearchField";
import { RecentSearchList } from "../../components/search/RecentSearchList";
import { SearchResultList } from "../../components/search/SearchResultList";
import { useSettledValue } from "../../hooks/useSettledValue";

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState("");
  const query = useSettledValue(text.trim());
  return (
    <Screen>
      <View className="pb-1 pt-3">
        <SearchField
          label={t("library.search")}
          value={text}
          onChange={setText}
          onBack={() => navigation.goBack()}
        />
      </View>
      <OfflineBanner message={t("search.offline")} />
      {query ? <SearchResultList query={query} /> : <RecentSearchList onSelect={setText} />}
    </Screen>
  );
}
