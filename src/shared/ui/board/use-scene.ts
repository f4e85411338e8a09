import { create } from 'zustand';
import type { BoardShape, KeyFace, Preview, SceneUpdate } from '@/shared/keyboard/scene/scene-types';

interface Scene {
  board?: BoardShape;
  faces: Record<string, KeyFace>;
  previews: Preview[];
  /** What the engine has reported as wrong. */
  problem?: string;
}

/** Each key subscribes to its own face, so a press redraws only what the engine changed. */
export const useScene = create<Scene>(() => ({ faces: {}, previews: [] }));

export function drawScene({ board, faces, previews }: SceneUpdate): void {
  useScene.setState((scene) => ({
    board: board ?? scene.board,
    faces: board ? faces : { ...scene.faces, ...faces },
    previews: previews ?? scene.previews,
  }));
}
