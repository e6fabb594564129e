import { Module } from "@nestjs/common";
import { BlocksController } from "./blocks/blocks.controller";
import { BlocksRepository } from "./blocks/blocks.repository";
import { CommentsController } from "./comments/comments.controller";
import { CommentsRepository } from "./comments/comments.repository";
import { CommentsService } from "./comments/comments.service";
import { ThreadsService } from "./comments/threads.service";
import { DiscussionsController } from "./discussions/discussions.controller";
import { DiscussionsRepository } from "./discussions/discussions.repository";
import { DiscussionsService } from "./discussions/discussions.service";
import { VisitsRepository } from "./discussions/visits.repository";
import { InboxController } from "./inbox/inbox.controller";
import { InboxRepository } from "./inbox/inbox.repository";
import { NoticesRepository } from "./inbox/notices.repository";
import { ItemsRepository } from "./items.repository";
import { DecisionsService } from "./moderation/decisions.service";
import { HistoryRepository } from "./moderation/history.repository";
import { ModerationController } from "./moderation/moderation.controller";
import { QueueRepository } from "./moderation/queue.repository";
import { StandingController } from "./moderation/standing.controller";
import { FeedRepository } from "./posts/feed.repository";
import { PostsController } from "./posts/posts.controller";
import { PostsRepository } from "./posts/posts.repository";
import { PostsService } from "./posts/posts.service";
import { CommentSadhuController } from "./reactions/commentSadhu.controller";
import { ReactionsController } from "./reactions/reactions.controller";
import { ReactionsRepository } from "./reactions/reactions.repository";
import { ReactionsService } from "./reactions/reactions.service";
import { RemindersRepository } from "./reminders/reminders.repository";
import { RemindersService } from "./reminders/reminders.service";
import { ReportsController } from "./reports/reports.controller";
import { ReportsRepository } from "./reports/reports.repository";
import { ReportsService } from "./reports/reports.service";
import { SuspensionsController } from "./suspensions/suspensions.controller";
import { SuspensionsRepository } from "./suspensions/suspensions.repository";
import { SuspensionsService } from "./suspensions/suspensions.service";

@Module({
  controllers: [
    BlocksController,
    CommentSadhuController,
    CommentsController,
    DiscussionsController,
    InboxController,
    ModerationController,
    PostsController,
    ReactionsController,
    ReportsController,
    StandingController,
    SuspensionsController,
  ],
  providers: [
    BlocksRepository,
    CommentsRepository,
    CommentsService,
    DecisionsService,
    DiscussionsRepository,
    DiscussionsService,
    FeedRepository,
    HistoryRepository,
    InboxRepository,
    ItemsRepository,
    NoticesRepository,
    PostsRepository,
    PostsService,
    QueueRepository,
    ReactionsRepository,
    ReactionsService,
    RemindersRepository,
    RemindersService,
    ReportsRepository,
    ReportsService,
    SuspensionsRepository,
    SuspensionsService,
    ThreadsService,
    VisitsRepository,
  ],
})
export class CommunityModule {}
