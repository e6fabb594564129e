import { inLanguage, type Label } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { Text } from "../common/Text";

const TINTS = ["bg-selected", "bg-mint", "bg-blush"];
const ARTICLE_OR_HONORIFIC = /^(the|an?|ven\.?|venerable|පූජ්‍ය)\s+/i;

/** A class name. It comes from the teacher's stored name, so it is the same in both languages. */
export function teacherTint(speaker: string): string | undefined {
  const hash = Array.from(speaker).reduce(
    (sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 97,
    0,
  );
  return TINTS[hash % TINTS.length];
}

interface TeacherInitialProps {
  teacher: Label;
  /** Gives the size. */
  className: string;
}

export function TeacherInitial({ teacher, className }: TeacherInitialProps): ReactNode {
  const name = inLanguage(teacher, "name", useLanguage());
  const [initial = ""] = Array.from(name.replace(ARTICLE_OR_HONORIFIC, ""));
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${teacherTint(teacher.name)} ${className}`}
    >
      <Text variant="figure" strong allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
