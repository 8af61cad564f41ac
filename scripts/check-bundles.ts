// Checks the output of `npm run build`: the bytecode's size, and that it holds no dev or test code.
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const MAX_BYTECODE_BYTES = 3_800_000;
const NON_PRODUCTION_SOURCE = /^\/(dev|test|e2e|scripts)\/|^\/src\/.*\.test\./;

function findProblems(platform: string): string[] {
  const directory = join("dist/native/_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  if (!fileName) return [`${directory} has no Hermes bytecode`];

  const { size } = statSync(join(directory, fileName));
  const { sources } = JSON.parse(readFileSync(join(directory, `${fileName}.map`), "utf8")) as {
    sources: string[];
  };
  console.log(`${platform}: ${size} of ${MAX_BYTECODE_BYTES} bytes, ${sources.length} sources`);

  const problems = sources
    .filter((source) => NON_PRODUCTION_SOURCE.test(source))
    .map((source) => `${platform} bundle includes ${source}`);
  // NON_PRODUCTION_SOURCE would match nothing if the map's path format changed.
  if (!sources.includes("/src/register-app.tsx"))
    problems.push(`${platform} source map does not list /src/register-app.tsx`);
  if (size > MAX_BYTECODE_BYTES)
    problems.push(
      `${platform} bytecode exceeds MAX_BYTECODE_BYTES by ${size - MAX_BYTECODE_BYTES}`,
    );
  return problems;
}

const problems = ["android", "ios"].flatMap(findProblems);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
