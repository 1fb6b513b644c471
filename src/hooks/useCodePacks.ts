import { useStore } from 'zustand';

import { useStores } from '@/contexts/appContexts';
import type { CodePack } from '@/domain/codePack';
import { findNearestPack, listLatestPacks } from '@/domain/codePackVersions';

import { useInspectionSelector } from './useInspection';

/** The newest version of each pack on the device. */
export function useLatestPacks(): CodePack[] {
  return listLatestPacks(useStore(useStores().codePacks.packs));
}

export function useDefaultPack(): CodePack {
  const packs = useLatestPacks();
  const defaultId = useStore(useStores().settings, (settings) => settings.defaultCodePackId);
  const pack = packs.find(({ id }) => id === defaultId) ?? packs[0];
  if (!pack) throw new Error('No code pack is bundled');
  return pack;
}

/** The open inspection's pack version, or the nearest one on the device. */
export function useInspectionPack(): CodePack | undefined {
  const packs = useStore(useStores().codePacks.packs);
  const { codePackId, codePackVersion } = useInspectionSelector(({ details }) => details);
  return findNearestPack(packs, codePackId, codePackVersion);
}
