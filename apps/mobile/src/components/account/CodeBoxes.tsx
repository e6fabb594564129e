import { CODE_LENGTH } from "@savana/core";
import type { ReactNode, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";
import { useColors } from "../../hooks/useTheme";
import { typefaceFor } from "../../constants/typography";
import { Text } from "../common/Text";

const WHOLE_CODE = new RegExp(`\\d{${CODE_LENGTH}}(?!\\d)`);

/** People paste the code with spaces in it, or with the rest of the mail's subject around it. */
function digitsIn(text: string): string {
  return WHOLE_CODE.exec(text)?.[0] ?? text.replace(/\D/g, "");
}

interface CodeBoxesProps {
  ref: RefObject<OtpInputRef | null>;
  isWrong: boolean;
  onChange(code: string): void;
}

export function CodeBoxes({ ref, isWrong, onChange }: CodeBoxesProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="gap-1.5">
      <Text variant="secondary" strong>
        {t("signIn.code")}
      </Text>
      <OtpInput
        ref={ref}
        numberOfDigits={CODE_LENGTH}
        type="numeric"
        hideStick
        focusColor={colors.progress}
        onTextChange={onChange}
        textProps={{ "aria-hidden": true }}
        textInputProps={{
          "aria-label": t("signIn.code"),
          // Any fainter, and TalkBack may skip it and iOS lets nobody paste into it.
          style: { opacity: 0.02 },
          maxLength: undefined,
          onChangeText: (text) => ref.current?.setValue(digitsIn(text)),
        }}
        theme={{
          containerStyle: { gap: 8 },
          pinCodeContainerStyle: {
            flex: 1,
            borderWidth: 1.5,
            borderColor: isWrong ? colors.danger : colors.line,
          },
          focusedPinCodeContainerStyle: { borderWidth: 2, backgroundColor: colors.faint },
          pinCodeTextStyle: { ...typefaceFor("0", "figure", true), color: colors.ink },
        }}
      />
    </View>
  );
}
