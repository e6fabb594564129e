@import "@fontsource/abhaya-libre/500.css";
@import "@fontsource/abhaya-libre/700.css";
@import "@fontsource/inter/400.css";
@import "@fontsource/inter/600.css";
@import "@fontsource/noto-sans-sinhala/400.css";
@import "@fontsource/noto-sans-sinhala/600.css";
@import "@fontsource/noto-serif/400.css";
@import "@fontsource/noto-serif/400-italic.css";
@import "@fontsource/noto-serif/600.css";

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  /* Keeps a focused control's label in view, and the control clear of a docked bar. */
  main :is(a, input, select, textarea, [role="option"]) {
    scroll-margin-block: 48px 160px;
  }

  body {
    @apply bg-grouped text-body text-ink antialiased;
    overflow-wrap: break-word;
  }

  body:has(dialog[open]) {
    @apply overflow-hidden;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-accentText;
  }
}

@layer components {
  .field {
    @apply block min-h-target w-full rounded-control border border-idle bg-surface px-4 py-[11px];
    @apply placeholder:text-muted focus-visible:-outline-offset-1 aria-[invalid=true]:border-danger;
  }

  .reader {
    @apply font-reading leading-[1.7] [&:lang(si)]:text-[1.2em] [&>*+*]:mt-4;
  }

  .reader :is(h1, h2, h3, h4, h5, h6) {
    @apply font-display text-heading font-bold;
  }

  .reader p {
    @apply whitespace-pre-line;
  }

  /* A hard break is followed by a line end, which pre-line has broken at already. */
  .reader p br {
    @apply hidden;
  }

  .reader blockquote {
    @apply border-l-4 border-progress pl-4;
  }

  .reader ul {
    @apply list-disc pl-6;
  }

  .reader ol {
    @apply list-decimal pl-8;
  }

  .reader pre {
    @apply whitespace-pre-wrap;
  }
}
