import { useStore } from 'zustand';

import { useStores } from '@/contexts/appContexts';
import type { Profile } from '@/domain/profile';

/** For the screens after the first run, which the navigator shows only with a profile. */
export function useProfile(): Profile {
  const profile = useStore(useStores().profile);
  if (profile === null) throw new Error('useProfile was called before the first run finished');
  return profile;
}
