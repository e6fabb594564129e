import { Injectable } from "@nestjs/common";
import {
  findRuns,
  milestoneProgress,
  lockedMilestones,
  type Milestone,
  milestonesDue,
  type MilestoneType,
  progressFrom,
  type RecordLists,
} from "@savana/core";
import { MilestoneRepository } from "./milestone.repository";

/** Zero when every milestone of the type has been earned. */
function highestLocked(type: MilestoneType, locked: Milestone[]): number {
  const ofType = locked.filter((milestone) => milestone.type === type);
  return Math.max(0, ...ofType.map(({ threshold }) => threshold));
}

@Injectable()
export class MilestoneService {
  constructor(private readonly repository: MilestoneRepository) {}

  /**
   * Runs after the push has committed, so the last of several pushes sees them all. It measures
   * only what the push could have raised and what still has a milestone to reach, so the work does
   * not grow with an account's years.
   */
  async awardAfter(userId: string, pushed: RecordLists): Promise<void> {
    const days = [...pushed.listeningLogs, ...pushed.meditationSessions].map(({ day }) => day);
    const hasPractice = days.length > 0;
    const hasCompleted = pushed.playbackStates.some((state) => state.completed);
    if (!hasPractice && !hasCompleted) return;

    const earned = await this.repository.earnedCodes(userId);
    const locked = lockedMilestones(earned);
    const streakReach = highestLocked("streak", locked);
    const progress = progressFrom(new Map(), 0);
    if (hasPractice && streakReach > 0) {
      progress.runs = findRuns(await this.repository.totalsAround(userId, days, streakReach));
    }
    if (hasPractice && highestLocked("minutes", locked) > 0) {
      progress.total = await this.repository.totalPractice(userId);
    }
    if (hasCompleted && highestLocked("talks", locked) > 0) {
      progress.talksCompleted = await this.repository.talksCompleted(userId);
    }

    const due = milestonesDue(milestoneProgress(progress), earned).map(({ code }) => code);
    if (due.length > 0) await this.repository.award(userId, due);
  }
}
