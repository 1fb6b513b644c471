import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Signer } from '@/domain/inspection';

export type MainTabParams = {
  Inspections: undefined;
  Reference: undefined;
  Settings: undefined;
};

export type InspectionTabParams = {
  Checklist: undefined;
  Perc: undefined;
  Site: undefined;
  Report: undefined;
};

export type InspectionParams = { inspectionId: string };

/** `previousVisitId` names the inspection that "Inspect again" copies from. */
type NewInspectionParams = { previousVisitId?: string };

export type RootStackParams = {
  Welcome: undefined;
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  NewInspection: NewInspectionParams;
  Paywall: { newInspection?: NewInspectionParams };
  Profile: undefined;
  ProfileSignature: undefined;
  CodePacks: undefined;
  Backup: undefined;
  Restore: undefined;
  Sync: undefined;
  About: undefined;
  Licenses: undefined;
  Inspection: InspectionParams & Partial<NavigatorScreenParams<InspectionTabParams>>;
  EditDetails: InspectionParams;
  CustomItem: InspectionParams & { section: string };
  Photo: InspectionParams & { photoId: string };
  PhotoMarkup: InspectionParams & { photoId: string };
  MovePhoto: InspectionParams & { photoId: string };
  PercReading: InspectionParams & { readingId?: string };
  Coordinates: InspectionParams & { isAccessDenied?: boolean };
  SystemDetails: InspectionParams;
  Sketch: InspectionParams;
  Override: InspectionParams;
  Signature: InspectionParams & { signer: Signer };
  ReportPreview: InspectionParams;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
