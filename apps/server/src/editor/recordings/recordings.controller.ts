import { Body, Controller, Delete, Head, HttpCode, Patch, Post, Res } from "@nestjs/common";
import {
  type AddedRecording,
  addedRecordingSchema,
  type EditorItem,
  editorItemSchema,
  type NewRecording,
  newRecordingSchema,
} from "@savana/core";
import type { FastifyReply } from "fastify";
import { Access } from "../../access/access";
import { Replies } from "../../http/openApi";
import { IdParam } from "../../http/validation";
import { RecordingsService } from "./recordings.service";
import { Uploads } from "./uploads";

/** The tus routes are declared here, and not mounted beside Nest, so that its guard covers them. */
@Controller("editor")
@Access("editor")
export class RecordingsController {
  constructor(
    private readonly recordings: RecordingsService,
    private readonly uploads: Uploads,
  ) {}

  @Post("uploads")
  startUpload(@Res() reply: FastifyReply): Promise<void> {
    return this.uploads.answer(reply);
  }

  @Head("uploads/:id")
  uploadProgress(@IdParam() _id: string, @Res() reply: FastifyReply): Promise<void> {
    return this.uploads.answer(reply);
  }

  @Patch("uploads/:id")
  continueUpload(@IdParam() _id: string, @Res() reply: FastifyReply): Promise<void> {
    return this.uploads.answer(reply);
  }

  @Delete("uploads/:id")
  cancelUpload(@IdParam() _id: string, @Res() reply: FastifyReply): Promise<void> {
    return this.uploads.answer(reply);
  }

  @Post("recordings")
  @Replies(addedRecordingSchema)
  add(@Body({ schema: newRecordingSchema }) recording: NewRecording): Promise<AddedRecording> {
    return this.recordings.add(recording);
  }

  @Post("content/:id/retry")
  @HttpCode(200)
  @Replies(editorItemSchema)
  retry(@IdParam() itemId: string): Promise<EditorItem> {
    return this.recordings.retry(itemId);
  }

  /** After a failed replacement, goes back to the recording that the item still plays. */
  @Delete("content/:id/failed-recording")
  @Replies(editorItemSchema)
  dismissFailure(@IdParam() itemId: string): Promise<EditorItem> {
    return this.recordings.dismissFailure(itemId);
  }
}
