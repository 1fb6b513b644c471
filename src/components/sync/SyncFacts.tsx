import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useServices } from '@/contexts/appContexts';

export function SyncFacts() {
  const { providerName } = useServices().cloudSync;
  const devices = providerName === 'iCloud' ? 'iPhones and iPads' : 'Android devices';
  return (
    <>
      <SectionHeading title="How it works" />
      <ListGroup>
        <ListRow
          icon="tablet-portrait-outline"
          title="Start on one, finish on another"
          subtitle={`Turn it on for your ${devices} that use the same ${providerName} account.`}
        />
        <ListRow
          icon="git-merge-outline"
          title="Edits are combined"
          subtitle="Work offline on either device. If both change the same item, the later change is kept."
        />
        <ListRow
          icon="lock-closed-outline"
          title="Private to you"
          subtitle={`Records, photos and signatures go to your own ${providerName}. We never see them.`}
        />
        <ListRow
          icon="archive-outline"
          title="Not a backup"
          subtitle="Deleting an inspection deletes it on every device, so keep making backups."
        />
      </ListGroup>
    </>
  );
}
