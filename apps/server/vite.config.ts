import { defineConfig } from "vite";

// Vite builds the server because it emits the decorator metadata that Nest's injector reads.
export default defineConfig({
  build: {
    ssr: true,
    target: "node20",
    sourcemap: true,
    rolldownOptions: {
      input: {
        main: "src/main.ts",
        backup: "src/commands/backup.ts",
        restore: "src/commands/restore.ts",
        "set-role": "src/commands/set-role.ts",
        "crash-reports": "src/commands/crash-reports.ts",
      },
      // paths.ts finds the package's folders from one level below it.
      output: { chunkFileNames: "[name].js" },
    },
  },
  ssr: { noExternal: ["@savana/core"] },
});
