import { SketchCard } from '@/components/sketch/SketchCard';
import { SystemDetailsCard } from '@/components/system/SystemDetailsCard';
import { Screen } from '@/components/ui/Screen';

export function SiteScreen() {
  return (
    <Screen>
      <SystemDetailsCard />
      <SketchCard />
    </Screen>
  );
}
