import type { Member } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "../common/Button";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { AuthorName } from "../community/AuthorName";
import { Avatar } from "../community/Avatar";

interface MemberCardProps {
  member: Member;
  detail: string;
  action: ButtonProps;
}

/** A blocked or suspended member. The button drops under the name where both do not fit. */
export function MemberCard({ member, detail, action }: MemberCardProps): ReactNode {
  return (
    <Card className="mx-gutter mt-3 flex-row flex-wrap items-center justify-end gap-2 px-4 py-3">
      <View accessible className="max-w-full grow flex-row items-center gap-2.5">
        <Avatar author={member} />
        <View className="shrink">
          <AuthorName author={member} />
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </View>
      </View>
      <Button variant="soft" size="small" {...action} />
    </Card>
  );
}
