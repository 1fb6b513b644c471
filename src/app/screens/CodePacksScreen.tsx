import { useEffect, useRef } from 'react';

import { AvailablePackCard } from '@/components/codePacks/AvailablePackCard';
import { InstalledPackCard } from '@/components/codePacks/InstalledPackCard';
import { PackRequestBanner } from '@/components/codePacks/PackRequestBanner';
import { Button } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { ScrollHandle } from '@/components/ui/ScreenScrollView';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useLatestPacks } from '@/hooks/useCodePacks';
import { usePackUpdates } from '@/hooks/usePackUpdates';

export function CodePacksScreen() {
  const installedPacks = useLatestPacks();
  const scrollRef = useRef<ScrollHandle>(null);
  const { hasRegistry, updates, request, cancelRequest, checkForUpdates, downloadPack } =
    usePackUpdates();
  const isRunning = request?.status === 'running';
  const isChecking = isRunning && request.listing === null;

  // Only a failed download shows on its card. Every other outcome shows at the top.
  useEffect(() => {
    if (isChecking || request?.status === 'succeeded') scrollRef.current?.scrollTo({ y: 0 });
  }, [isChecking, request]);

  const footer = (
    <ButtonGroup>
      {isRunning && <Button label="Cancel" variant="link" onPress={cancelRequest} />}
      <Button
        label={isChecking ? 'Checking' : 'Check for updates'}
        icon="refresh-outline"
        variant={updates.length > 0 ? 'secondary' : 'primary'}
        isBusy={isChecking}
        isDisabled={isRunning && !isChecking}
        onPress={checkForUpdates}
      />
    </ButtonGroup>
  );

  return (
    <Screen
      header={<Header kind="pushed" title="Code packs" />}
      footer={hasRegistry ? footer : undefined}
      scrollRef={scrollRef}
    >
      {request && <PackRequestBanner request={request} hasUpdates={updates.length > 0} />}
      {updates.length > 0 && <SectionHeading title="Available" />}
      {updates.map((listing) => (
        <AvailablePackCard
          key={listing.id}
          listing={listing}
          request={request}
          onDownload={() => downloadPack(listing)}
        />
      ))}
      <SectionHeading title="Installed" />
      {installedPacks.map((pack) => (
        <InstalledPackCard key={pack.id} pack={pack} />
      ))}
      <Text variant="secondary" color="textSecondary" isCentered>
        Each inspection keeps the version it was written under.
        {hasRegistry && ' Checking for updates sends none of your records.'}
      </Text>
    </Screen>
  );
}
