import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { PROJECT_DIRECTORY, runPackageCommand } from './projectCommands';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

const expoModulesSchema = z.object({
  modules: z.array(
    z.object({
      packageName: z.string(),
      projects: z.array(z.object({ sourceDir: z.string() })).default([]),
    }),
  ),
});
const reactNativeConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: z.object({ sourceDir: z.string() }) }) }),
  ),
});

/** Generates `android/` and `ios/` in a copy, because prebuild also rewrites package.json. */
export function prebuildNativeProjects(outputDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runPackageCommand(['expo', 'prebuild', '--no-install'], outputDirectory);
}

function runAutolinking(command: string, platform: 'apple' | 'android'): unknown {
  return JSON.parse(
    runPackageCommand(['expo-modules-autolinking', command, '--platform', platform, '--json']),
  );
}

export function listLinkedExpoModules(platform: 'apple' | 'android') {
  return expoModulesSchema.parse(runAutolinking('resolve', platform)).modules;
}

/** Returns the Gradle project directory of each linked Expo module and React Native library. */
export function listAndroidLibraryDirectories(): string[] {
  const { dependencies } = reactNativeConfigSchema.parse(
    runAutolinking('react-native-config', 'android'),
  );
  return [
    ...listLinkedExpoModules('android').flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((library) => library.platforms.android),
  ].map((project) => project.sourceDir);
}
