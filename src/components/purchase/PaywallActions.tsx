import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePaywall } from '@/hooks/usePaywall';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { STORE_NOTICES } from './purchaseText';

export function PaywallActions({ onClose }: { onClose(): void }) {
  const { priceResult, lastRequest, reloadPrice, sendRequest } = usePaywall();
  const activeOperation = lastRequest?.status === null ? lastRequest.operation : null;
  const status = lastRequest?.status ?? priceResult?.status;
  const notice = !activeOperation && status && status !== 'loaded' && STORE_NOTICES[status];
  useAnnouncement(notice ? notice.title : null);
  // Without a price, the main button is the one that retries.
  const retryAction =
    lastRequest?.status === 'unreachable' && priceResult?.status === 'loaded'
      ? { label: 'Retry', onPress: () => sendRequest(lastRequest.operation) }
      : undefined;

  function renderMainButton() {
    if (status === 'pending') return <Button variant="secondary" label="Done" onPress={onClose} />;
    if (priceResult === null)
      return <Button label="Loading the price…" isBusy onPress={reloadPrice} />;
    if (priceResult.status !== 'loaded') {
      return (
        <Button
          label="Retry"
          icon="refresh"
          isDisabled={activeOperation !== null}
          onPress={reloadPrice}
        />
      );
    }
    const isBuying = activeOperation === 'buyUnlock';
    return (
      <Button
        label={isBuying ? 'Waiting for the store…' : `Buy for ${priceResult.price}`}
        isBusy={isBuying}
        isDisabled={activeOperation === 'restorePurchase'}
        onPress={() => sendRequest('buyUnlock')}
      />
    );
  }

  return (
    <>
      {notice && <Banner {...notice} action={retryAction} />}
      {renderMainButton()}
      <Button
        variant="link"
        label={activeOperation === 'restorePurchase' ? 'Restoring…' : 'Restore purchase'}
        isBusy={activeOperation === 'restorePurchase'}
        isDisabled={activeOperation === 'buyUnlock'}
        onPress={() => sendRequest('restorePurchase')}
      />
    </>
  );
}
