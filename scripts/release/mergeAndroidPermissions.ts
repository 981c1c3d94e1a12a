import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';

/**
 * Returns the sorted permissions that the Gradle projects declare for `buildType`, less those
 * marked `tools:node="remove"`. Permissions of Maven dependencies are visible only to Gradle.
 */
export async function mergeAndroidPermissions(
  projectDirectories: string[],
  buildType: 'debug' | 'release',
): Promise<string[]> {
  const manifestPaths = projectDirectories
    .flatMap((directory) =>
      ['main', buildType].map((sourceSet) =>
        path.join(directory, 'src', sourceSet, 'AndroidManifest.xml'),
      ),
    )
    .filter((manifestPath) => existsSync(manifestPath));

  const declaredNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const names = attributes['tools:node'] === 'remove' ? removedNames : declaredNames;
      names.add(attributes['android:name']);
    }
  }
  return [...declaredNames].filter((name) => !removedNames.has(name)).sort();
}
