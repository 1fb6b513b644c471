import { GpsCard } from '@/components/site/GpsCard';
import { SiteNotesCard } from '@/components/site/SiteNotesCard';
import { SketchCard } from '@/components/sketch/SketchCard';
import { SystemDetailsCard } from '@/components/system/SystemDetailsCard';
import { Screen } from '@/components/ui/Screen';

export function SiteScreen() {
  return (
    <Screen>
      <GpsCard />
      <SystemDetailsCard />
      <SketchCard />
      <SiteNotesCard />
    </Screen>
  );
}
