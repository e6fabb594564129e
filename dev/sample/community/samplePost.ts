import type { DiscussionStatus, ReactionType, ReportForm } from "@savana/core";
import type { MemberKey } from "./members";

export interface SampleWriting {
  by: MemberKey;
  hoursAgo: number;
  body: string;
  /** On a comment. */
  sadhus?: number;
  report?: ReportForm & { by: MemberKey };
}

export interface SampleComment extends SampleWriting {
  /** Each answers the one before it. */
  replies?: SampleWriting[];
}

export interface SamplePost extends SampleWriting {
  title?: string;
  /** Visible, unless given. */
  status?: DiscussionStatus;
  isPinned?: boolean;
  link?: { talk: string; positionSec?: number };
  reactions?: Partial<Record<ReactionType, number>>;
  comments?: SampleComment[];
}
