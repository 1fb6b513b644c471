import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  return (
    <Screen footer={<Button label="Try again" icon="refresh" onPress={onRetry} />}>
      <EmptyState icon="alert-circle-outline" title={title} message={message} />
    </Screen>
  );
}
