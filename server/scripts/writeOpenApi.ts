import { writeFile } from "node:fs/promises";
import { routes } from "../src/features";
import { buildOpenApiDocument } from "../src/http/openApi";

const document = buildOpenApiDocument(routes);
await writeFile(new URL("../openapi.json", import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
