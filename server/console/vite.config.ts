import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/console/",
  plugins: [react()],
  // The content security policy allows no data: font.
  build: { outDir: "../dist/console", emptyOutDir: true, assetsInlineLimit: 0 },
});
