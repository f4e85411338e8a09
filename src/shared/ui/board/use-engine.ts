import { create } from 'zustand';
import { Engine } from '@/shared/keyboard/engine';
import { loadModel } from './load-model';

/** The app's one engine, once its model has been read. */
export const useEngine = create<{ engine?: Engine }>(() => ({}));

export async function startEngine(): Promise<void> {
  // The engine reports a missing model itself, and types without it.
  const model = await loadModel().catch(() => new Uint8Array(0));
  useEngine.setState({ engine: new Engine(model) });
}
