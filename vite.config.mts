import babel from "@rolldown/plugin-babel";
import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

// React Native libraries ship their browser implementations as `.web.*` files.
const extensions = [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"];

export default defineConfig(({ mode }) => ({
  // The plugins skip pre-bundled dependencies only when their path contains `node_modules`.
  cacheDir: "build/node_modules/.vite",
  plugins: [react(), babel({ plugins: ["react-native-worklets/plugin"] })],
  define: { global: "globalThis", __DEV__: JSON.stringify(mode === "development") },
  resolve: { alias: { "react-native": "react-native-web" }, extensions },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes: { ".ttf": "dataurl" } },
  },
  server: { host: "127.0.0.1", strictPort: true },
}));
