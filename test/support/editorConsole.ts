import { expect, type Locator, type Page } from "@playwright/test";
import { LOGINS } from "../../dev/logins";
import type { Stack } from "../../dev/throwawayStack";

export const LAPTOP = { width: 1366, height: 768 };

/** The editor's console in Chromium, driven as a volunteer would drive it. */
export class EditorConsole {
  constructor(
    readonly page: Page,
    private readonly stack: Stack,
  ) {}

  static async open(page: Page, stack: Stack): Promise<EditorConsole> {
    await page.setViewportSize(LAPTOP);
    await page.goto(`${stack.apiUrl}/console`);
    return new EditorConsole(page, stack);
  }

  static async openSignedIn(page: Page, stack: Stack): Promise<EditorConsole> {
    // A server without the sample content has no editor yet.
    await stack.sql.run(
      "INSERT INTO users (email, display_name, role) VALUES ($1, $2, 'editor') ON CONFLICT DO NOTHING",
      [LOGINS.editor.email, LOGINS.editor.displayName],
    );
    const editor = await EditorConsole.open(page, stack);
    await editor.signIn();
    return editor;
  }

  async signIn(email = LOGINS.editor.email): Promise<void> {
    const { inbox } = this.stack;
    const mailsBefore = inbox.mailsTo(email).length;
    await this.page.locator("[autocomplete=email]").fill(email);
    await this.page.keyboard.press("Enter");
    await expect.poll(() => inbox.mailsTo(email).length).toBe(mailsBefore + 1);

    const [code = ""] = /\d{6}/.exec(inbox.mailsTo(email).at(-1)?.text ?? "") ?? [];
    await this.page.locator("[autocomplete=one-time-code]").fill(code);
    await this.page.keyboard.press("Enter");
  }

  /** The last of that name, which is the one in a dialog if one is open. */
  button(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true }).last();
  }

  link(name: string | RegExp): Locator {
    return this.page.getByRole("link", { name }).first();
  }

  field(label: string): Locator {
    return this.page.getByLabel(label, { exact: true });
  }

  /** Runs a change for many items that takes a speaker, topic or series, and adds that name. */
  async giveSelectedNewName(action: string, name: string): Promise<void> {
    const dialog = this.page.getByRole("dialog", { name: action });
    await this.button(action).click();
    await dialog.getByRole("combobox").fill(name);
    await dialog.getByRole("option", { name: `Add “${name}”` }).click();
    await this.button("Save").click();
    await this.button(`Remove ${name}`).waitFor();
    await this.button(/^Apply to/).click();
    await dialog.waitFor({ state: "hidden", timeout: 60_000 });
  }

  /** Presses a button and picks files, given by name and content. */
  async choose(button: string | RegExp, files: Record<string, Buffer | string>): Promise<void> {
    const chooser = this.page.waitForEvent("filechooser");
    await this.button(button).click();
    const chosen = Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: "application/octet-stream",
      buffer: Buffer.from(content),
    }));
    await (await chooser).setFiles(chosen);
  }
}
