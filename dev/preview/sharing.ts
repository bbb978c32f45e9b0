import { createFakeSharing, type FakeSharing } from '../fakes/sharing';

export function createPreviewSharing(): FakeSharing {
  return createFakeSharing();
}
