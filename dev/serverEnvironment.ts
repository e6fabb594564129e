interface LocalServer {
  databaseUrl: string;
  smtpUrl: string;
  mediaDirectory: string;
  tokenSecret: string;
  publicUrl: string;
  previewUrl?: string;
}

/** The settings that start the real server against local services. */
export function serverEnvironment(server: LocalServer): Record<string, string> {
  return {
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.smtpUrl,
    MAIL_FROM: "Savana <savana@savana.test>",
    CONTACT_EMAIL: "monastery@savana.test",
    TOKEN_SECRET: server.tokenSecret,
    MEDIA_DIR: server.mediaDirectory,
    PUBLIC_URL: server.publicUrl,
    PORT: new URL(server.publicUrl).port,
    CORS_ORIGINS: server.previewUrl ?? "",
  };
}
