import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { CodePack } from '@/domain/codePack';
import { useDefaultPack } from '@/hooks/useCodePacks';
import { useTheme } from '@/hooks/useTheme';
import { isBundledPack } from '@/stores/codePackStore';

import { PackCard } from './PackCard';

export function InstalledPackCard({ pack }: { pack: CodePack }) {
  const { statusColors } = useTheme();
  const isDefault = useDefaultPack().id === pack.id;
  return (
    <PackCard pack={pack} versionText={`Version ${pack.version}`}>
      {pack.notice && (
        <Text variant="secondary" color="textSecondary">
          {pack.notice}
        </Text>
      )}
      <Row canWrap>
        {isDefault && <Tag icon="checkmark-circle" label="Default" colors={statusColors.pass} />}
        {isBundledPack(pack) ? (
          <Tag icon="phone-portrait-outline" label="Built in" />
        ) : (
          <Tag icon="download-outline" label="Downloaded" />
        )}
      </Row>
    </PackCard>
  );
}
