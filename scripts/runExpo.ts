import { execFileSync } from "node:child_process";

/** Runs the Expo CLI without network access or prompts. Its output is printed only when it fails. */
export function runExpo(
  expoArguments: string[],
  environment: Record<string, string> = {},
  workingDirectory = ".",
): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: workingDirectory,
    encoding: "utf8",
    stdio: "pipe",
    maxBuffer: Infinity,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      ...environment,
    },
  });
}
