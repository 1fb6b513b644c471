import type { ComponentType, Ref } from 'react';

export interface SignaturePadHandle {
  /** Resolves with a PNG as base64, trimmed to the strokes, or with null when the pad is empty. */
  readPng(): Promise<string | null>;
  clearStrokes(): void;
}

/** Fills its parent and draws on a transparent background. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  penColor: string;
  onStrokeEnd(): void;
}

/** Fills its parent, and shows the report's pages fitted to the width, with pinch zoom. */
export interface HtmlPreviewProps {
  html: string;
}

/** Mounted while the user chooses: a calendar below the field on iOS, a dialog on Android. */
export interface DatePickerProps {
  /** A calendar date. */
  value: string;
  onSelect(value: string): void;
  /** The dialog closed, with or without a selection. The iOS calendar stays open. */
  onDismiss(): void;
}

/** The views that need native code. */
export interface DeviceViews {
  SignaturePad: ComponentType<SignaturePadProps>;
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
