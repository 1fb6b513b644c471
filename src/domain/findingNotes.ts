import type { CodePack, TemplateItem } from './codePack';
import type { SavedNote } from './profile';
import { compareStrings, isLiveRecord } from './record';
import type { SystemType } from './systemType';

export function listSuggestedNotes(
  pack: CodePack | undefined,
  systemType: SystemType,
  templateKey: string,
): TemplateItem['suggestedNotes'] {
  return (
    pack?.systemTemplates[systemType].find(({ key }) => key === templateKey)?.suggestedNotes ?? []
  );
}

export function listSavedNotes(savedNotes: SavedNote[], templateKey: string): SavedNote[] {
  return savedNotes
    .filter((note) => note.templateKey === templateKey && isLiveRecord(note))
    .sort((left, right) => compareStrings(left.createdAt, right.createdAt));
}

/** Ends the existing text as a sentence first, since dictated notes often lack the period. */
export function appendSentence(note: string, sentence: string): string {
  const text = note.trimEnd();
  if (text === '') return sentence;
  return `${text}${/[.!?:;,]["”’)]?$/.test(text) ? '' : '.'} ${sentence}`;
}
