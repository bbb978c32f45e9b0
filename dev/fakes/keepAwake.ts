import type { KeepAwake } from '@/services/keepAwake';

export type FakeKeepAwake = KeepAwake & { activeTags: Set<string> };

export function createFakeKeepAwake(): FakeKeepAwake {
  const activeTags = new Set<string>();
  return {
    activeTags,
    activate: (tag) => activeTags.add(tag),
    deactivate: (tag) => activeTags.delete(tag),
  };
}
