import type { Mailer } from '@/services/mail/mailer';
import type { Printer } from '@/services/print/printer';
import type { FileSharer } from '@/services/sharing/fileSharer';

import { getDevSetting } from '../settings/devSettings';
import { simulateFault } from './simulate';

export function addPrinterOutcomes(printer: Printer): Printer {
  return {
    async printToPdf(html) {
      await simulateFault(getDevSetting('printer'));
      return printer.printToPdf(html);
    },
  };
}

export function addMailOutcomes(mailer: Mailer): Mailer {
  return {
    async composeMail(draft) {
      const outcome = getDevSetting('mail');
      if (outcome === 'noAccount') return 'unavailable';
      await simulateFault(outcome);
      const composerOutcome = await mailer.composeMail(draft);
      return outcome === 'unknownOutcome' ? 'unknown' : composerOutcome;
    },
  };
}

export function addSharingOutcomes(sharer: FileSharer): FileSharer {
  return {
    async shareFile(file) {
      const outcome = getDevSetting('sharing');
      await simulateFault(outcome);
      if (outcome !== 'cancelled') await sharer.shareFile(file);
    },
    async saveFile(file) {
      const outcome = getDevSetting('sharing');
      await simulateFault(outcome);
      return outcome === 'cancelled' ? outcome : sharer.saveFile(file);
    },
  };
}
