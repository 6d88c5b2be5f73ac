import type { FakeDialogs } from './dialogs';
import type { FakeFileStore } from './fileStore';
import type { FakeSystem } from './system';

/** The parts of a fake device that its other fakes build on. */
export interface FakeEnvironment {
  system: FakeSystem;
  dialogs: FakeDialogs;
  files: FakeFileStore;
}
