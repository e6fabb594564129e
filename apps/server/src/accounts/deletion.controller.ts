import { Body, Controller, Get, Header, HttpCode, Ip, Post, Res } from "@nestjs/common";
import { ApiExcludeController } from "@nestjs/swagger";
import { codeRequestSchema, codeVerifySchema, toFieldProblems } from "@savana/core";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { Access } from "../access/access";
import { invalidInput, Refusal } from "../http/refusal";
import { HTML_TYPE } from "../http/webPage";
import { AccountService } from "./account.service";
import { CodeService } from "./code.service";
import { addressPage, codePage, outcomePage } from "./deletionPages";

// As typed. The real checks run in the handlers, so that a mistake gets the form back and not JSON.
const formSchema = z.object({ email: z.string().default(""), code: z.string().default("") });
type Form = z.infer<typeof formSchema>;

function check<Value>(schema: z.ZodType<Value>, form: Form): Value {
  const result = schema.safeParse(form);
  if (!result.success) throw invalidInput(toFieldProblems(result.error.issues));
  return result.data;
}

async function sendPage(
  reply: FastifyReply,
  nextPage: () => Promise<string>,
  samePageAgain: (refusal: Refusal) => string,
): Promise<void> {
  const page = await nextPage().catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    void reply.status(error.status);
    return samePageAgain(error);
  });
  await reply.type(HTML_TYPE).send(page);
}

/** The app stores require a way to delete an account without the app. */
@Controller("delete-account")
@Access("anyone")
@ApiExcludeController()
export class DeletionController {
  constructor(
    private readonly accounts: AccountService,
    private readonly codes: CodeService,
  ) {}

  @Get()
  @Header("content-type", HTML_TYPE)
  askForAddress(): string {
    return addressPage("");
  }

  @Post()
  @HttpCode(200)
  sendCode(
    @Body({ schema: formSchema }) form: Form,
    @Ip() ipAddress: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const nextPage = async (): Promise<string> => {
      const request = check(codeRequestSchema, form);
      await this.codes.send(request, "deletion", ipAddress);
      return codePage(request.email);
    };
    return sendPage(reply, nextPage, (refusal) => addressPage(form.email, refusal.body));
  }

  @Post("confirm")
  @HttpCode(200)
  confirm(
    @Body({ schema: formSchema }) form: Form,
    @Ip() ipAddress: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const nextPage = async (): Promise<string> =>
      outcomePage(await this.accounts.deleteWithCode(check(codeVerifySchema, form), ipAddress));
    return sendPage(reply, nextPage, (refusal) => codePage(form.email, refusal.body));
  }
}
