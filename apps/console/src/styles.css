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

/* Abhaya Libre draws small. Enlarging the face leaves Latin words among Sinhala at their size. */
@font-face {
  font-family: "Abhaya Libre Enlarged";
  font-weight: 500;
  src: url("@fontsource/abhaya-libre/files/abhaya-libre-sinhala-500-normal.woff2");
  size-adjust: 120%;
}

@font-face {
  font-family: "Abhaya Libre Enlarged";
  font-weight: 700;
  src: url("@fontsource/abhaya-libre/files/abhaya-libre-sinhala-700-normal.woff2");
  size-adjust: 120%;
}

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
    @apply font-reading leading-[1.7] [&:lang(si)]:leading-[2.04] [&>*+*]:mt-4;
  }

  .reader :is(h1, h2, h3, h4, h5, h6) {
    @apply font-bold leading-[1.4] [&:lang(si)]:leading-[1.68];
  }

  .reader h1 {
    @apply text-[1.3em];
  }

  .reader h2 {
    @apply text-[1.15em];
  }

  .reader h3 {
    @apply text-[1.05em];
  }

  .reader :is(p, th, td, li:not(:has(p, ul, ol))) {
    @apply whitespace-pre-line;
  }

  /* A hard break is followed by a line end, which pre-line has broken at already. */
  .reader :is(p, li:not(:has(p, ul, ol))) br {
    @apply hidden;
  }

  .reader blockquote {
    @apply border-l-4 border-progress pl-4 [&>*+*]:mt-4;
  }

  .reader ul {
    @apply list-disc pl-6;
  }

  .reader li[data-marker] {
    @apply relative pl-11 before:absolute before:left-0 before:content-[attr(data-marker)];
  }

  .reader li + li {
    @apply mt-2;
  }

  .reader pre {
    @apply whitespace-pre-wrap rounded-thumbnail p-3;
  }

  .reader code {
    @apply font-reading;
  }

  .reader :is(pre, thead, :not(pre) > code) {
    @apply bg-sepiaInk/[0.07];
  }

  .reader table {
    @apply w-full;
  }

  .reader thead:not(:has(th:not(:empty))) {
    @apply hidden;
  }

  .reader :is(th, td) {
    @apply min-w-[7.5em] border-b border-sepiaInk/15 p-2 !text-left align-top;
  }

  .reader hr {
    @apply mx-auto my-6 w-[72px] border-progress;
  }
}
