import path from "node:path";
import react from "@vitejs/plugin-react";
import tailwind from "tailwindcss";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/console/",
  plugins: [react()],
  build: { chunkSizeWarningLimit: 1200 },
  css: { postcss: { plugins: [tailwind(path.join(import.meta.dirname, "tailwind.config.js"))] } },
});
