import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/console/",
  plugins: [react()],
  build: { chunkSizeWarningLimit: 2500 },
  server: { proxy: { "^/(?!console)": "http://127.0.0.1:3000" } },
});
