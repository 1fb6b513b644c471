import type { Archiver } from '@/services/archive/archiver';
import { rejectOnAbort } from '@/services/tasks';

import { getDevSetting } from '../settings/devSettings';
import { simulateFault } from './simulate';

export function addArchiverOutcomes(archiver: Archiver): Archiver {
  const simulateOutcome = (signal: AbortSignal) =>
    rejectOnAbort(simulateFault(getDevSetting('zip')), signal);
  return {
    ...archiver,
    async createArchive(sourceDirectory, archivePath, signal) {
      await simulateOutcome(signal);
      await archiver.createArchive(sourceDirectory, archivePath, signal);
    },
    async extractArchive(archivePath, outputDirectory, options) {
      await simulateOutcome(options.signal);
      await archiver.extractArchive(archivePath, outputDirectory, options);
    },
  };
}
