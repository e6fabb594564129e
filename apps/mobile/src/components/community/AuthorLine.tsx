import type { Author } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AuthorName } from "./AuthorName";
import { Avatar } from "./Avatar";
import { WrittenAt, type WrittenAtProps } from "./WrittenAt";

interface AuthorLineProps extends WrittenAtProps {
  author: Author;
  /** What stands at the right. */
  children?: ReactNode;
}

/** Who wrote something, and when. */
export function AuthorLine({ author, children, ...writtenAt }: AuthorLineProps): ReactNode {
  return (
    <View className="min-h-target flex-row items-center gap-2.5">
      <Avatar author={author} />
      <View accessible className="flex-1">
        <AuthorName author={author} />
        <WrittenAt {...writtenAt} />
      </View>
      {children}
    </View>
  );
}
