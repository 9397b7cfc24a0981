import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

const HERMES_COMPILERS = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};

/**
 * Builds dist/`platform` with the Metro and hermesc options of a Gradle release build.
 *
 * @returns {{ platform: string, bytecode: Buffer, modulePaths: string[] }}
 *   `modulePaths` are relative to `projectRoot`, with forward slashes.
 */
export const buildBundle = ({ projectRoot, platform }) => {
  const outputDirectory = path.join(projectRoot, "dist", platform);
  const codePath = path.join(outputDirectory, "index.bundle");
  const sourceMapPath = `${codePath}.map`;
  const bytecodePath = path.join(outputDirectory, "index.hbc");
  const runCommand = (command, commandArguments) =>
    execFileSync(command, commandArguments, {
      cwd: projectRoot,
      stdio: ["ignore", "ignore", "inherit"],
    });

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    "node_modules/react-native/cli.js",
    "bundle",
    `--platform=${platform}`,
    "--entry-file=index.js",
    "--dev=false",
    "--minify=false",
    `--bundle-output=${codePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(
    path.join(
      projectRoot,
      "node_modules/hermes-compiler/hermesc",
      HERMES_COMPILERS[process.platform],
    ),
    ["-w", "-O", "-emit-binary", "-output-source-map", `-out=${bytecodePath}`, codePath],
  );

  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8"));
  return {
    platform,
    bytecode: readFileSync(bytecodePath),
    modulePaths: sources.map((source) => path.relative(projectRoot, source).replaceAll("\\", "/")),
  };
};
