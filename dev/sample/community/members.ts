import type { Role } from "@savana/core";

/** Sample members go by their role in the community, never by a person's name. */
export const MEMBER_NAMES = {
  layFollower: "A lay follower",
  beginner: "New to sitting",
  nurse: "Night-shift nurse",
  teacher: "Retired teacher",
  student: "Student abroad",
  visitor: "Visitor",
  laywoman: "උපාසිකාවක්",
  layman: "උපාසකයෙක්",
  mother: "දෙදරු මවක්",
  farmer: "ගොවි මහතෙක්",
  schoolTeacher: "දහම් පාසල් ගුරුවරියක්",
  volunteer: "ස්වේච්ඡා සේවකයෙක්",
};

/** A sample member, or one of the test logins. */
export type MemberKey = keyof typeof MEMBER_NAMES | Role;
