import { randomUUID } from "node:crypto";
import {
  localDay,
  type MeditationSession,
  type SittingPlan,
  type Streak,
  streakOn,
} from "@savana/core";
import dayjs from "dayjs";
import type { TestPhone } from "../support/testPhone";
import { pass } from "../support/time";

export async function beginSitting(
  phone: TestPhone,
  minutes: number,
  bells: Partial<SittingPlan> = {},
): Promise<void> {
  phone.services.practice.sitting.begin({
    minutes,
    intervalMinutes: 0,
    hasStartBell: true,
    ...bells,
  });
  await pass();
}

export function logListening(phone: TestPhone, daysAgo: number[], seconds = 400): void {
  const itemId = phone.server.addItem().id;
  for (const ago of daysAgo) {
    const day = localDay(dayjs().subtract(ago, "day").valueOf());
    phone.services.records.listeningLogs.save({ id: randomUUID(), itemId, day, seconds });
  }
}

export function sessions(phone: TestPhone): MeditationSession[] {
  return phone.services.records.meditationSessions.all();
}

export function streak(phone: TestPhone): Streak {
  const { days, runs } = phone.services.practice.progress.getState();
  return streakOn(days, localDay(Date.now()), runs);
}

export function awards(phone: TestPhone): { earned: string[]; unseen: string[] } {
  return {
    earned: phone.services.records.milestones.all().map(({ code }) => code),
    unseen: phone.services.practice.awards.unseen.get(),
  };
}
