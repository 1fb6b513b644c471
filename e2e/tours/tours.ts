import { checklistTour, photoTour } from './checklistTours';
import { faultTour, firstRunTour, listTour } from './launchTours';
import { backupTour, syncTour } from './recordTours';
import { deliveryTour, signingTour } from './reportTours';
import { codePackTour, paywallTour, referenceTour, settingsTour } from './settingsTours';
import { emptySiteTour, filledSiteTour } from './siteTours';

export const TOURS = [
  firstRunTour,
  listTour,
  checklistTour,
  photoTour,
  emptySiteTour,
  filledSiteTour,
  signingTour,
  deliveryTour,
  referenceTour,
  settingsTour,
  codePackTour,
  paywallTour,
  backupTour,
  syncTour,
  faultTour,
];

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  wide: { width: 1180, height: 820 },
};
