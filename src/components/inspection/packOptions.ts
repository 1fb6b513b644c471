import type { Option } from '@/components/ui/SegmentedControl';
import type { CodePack } from '@/domain/codePack';

export function toPackOption(pack: Pick<CodePack, 'id' | 'name' | 'version'>): Option<string> {
  return { value: pack.id, label: `${pack.name} ${pack.version}` };
}
