import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { formatDateRange, formatImageCounts, type BackupSummary } from '@/domain/backupSummary';
import { formatDateTime } from '@/domain/dates';
import { formatCount } from '@/domain/text';

interface BackupContentsProps {
  summary: BackupSummary;
  /** What it means for the user that images are missing. */
  missingImagesMessage: string;
  /** Shown between the total and the details. */
  children?: ReactNode;
}

export function BackupContents({ summary, missingImagesMessage, children }: BackupContentsProps) {
  const { inspectionDates, images, missingImages, savedNoteCount, codePackNames } = summary;
  return (
    <>
      {missingImages.length > 0 && (
        <Banner
          tone="warning"
          title={`Missing: ${formatImageCounts(missingImages)}`}
          message={missingImagesMessage}
        />
      )}
      <HeroCard
        title={`Backup of ${formatDateTime(summary.createdAt)}`}
        value={inspectionDates.length.toLocaleString('en-US')}
        unit={inspectionDates.length === 1 ? 'inspection' : 'inspections'}
        caption={formatDateRange(inspectionDates)}
      />
      {children}
      <ListGroup>
        <ListRow icon="person-outline" title={summary.inspectorName} subtitle={summary.company} />
        <ListRow
          icon="images-outline"
          title="Photos and signatures"
          subtitle={formatImageCounts(images) || 'None'}
        />
        {savedNoteCount > 0 && (
          <ListRow icon="bookmark-outline" title={formatCount(savedNoteCount, 'saved note')} />
        )}
        {codePackNames.length > 0 && (
          <ListRow icon="book-outline" title="Code packs" subtitle={codePackNames.join(', ')} />
        )}
      </ListGroup>
    </>
  );
}
