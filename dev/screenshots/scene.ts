import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { PreviewPage } from '../browser/previewPage';

/** Brings a fresh install to one screen in one state. */
export type Scene = (app: PreviewPage) => Promise<void>;

/** What each file in scenes/ exports as `scenes`, keyed by state name. */
export type Scenes = Record<string, Scene>;

const SCENE_DIRECTORY = path.resolve('dev/screenshots/scenes');

/** Returns every scene, named `<file>-<key>`. */
export async function loadScenes(): Promise<[name: string, scene: Scene][]> {
  const sceneLists = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map(async (fileName) => {
      const { scenes }: { scenes: Scenes } = await import(path.join(SCENE_DIRECTORY, fileName));
      const area = path.parse(fileName).name;
      return Object.entries(scenes).map(([key, scene]): [string, Scene] => [
        `${area}-${key}`,
        scene,
      ]);
    }),
  );
  return sceneLists.flat();
}
