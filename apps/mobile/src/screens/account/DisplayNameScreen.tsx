import { useNavigation } from "@react-navigation/native";
import { isNeutralName } from "@savana/core";
import type { ReactNode } from "react";
import { NameStep } from "../../components/account/NameStep";
import { useProfile } from "../../hooks/account/useProfile";

export function DisplayNameScreen(): ReactNode {
  const navigation = useNavigation();
  const name = useProfile()?.displayName ?? "";
  return (
    <NameStep initialName={isNeutralName(name) ? "" : name} onSaved={() => navigation.goBack()} />
  );
}
