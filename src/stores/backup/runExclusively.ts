import { createTaskQueue } from '../createTaskQueue';

/**
 * Runs backup, restore and cleanup tasks one at a time, so that none deletes another's files.
 * The queue is the module's, because a restore replaces the stores.
 */
export const runExclusively = createTaskQueue();
