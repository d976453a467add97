import path from "node:path";
import { fileURLToPath } from "node:url";

// This module runs from src/ or, bundled, from dist/. Both are one level below the server root.
const serverRoot = fileURLToPath(new URL("..", import.meta.url));

export const migrationsDirectory = path.join(serverRoot, "migrations");
export const dataDirectory = path.join(serverRoot, "data");
export const consoleBuildDirectory = path.join(serverRoot, "dist", "console");
