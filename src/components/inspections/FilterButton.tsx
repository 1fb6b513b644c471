import { IconButton } from '@/components/ui/IconButton';
import type { Option } from '@/components/ui/SegmentedControl';
import { useDialogs } from '@/contexts/dialogContext';
import type { InspectionFilter } from '@/domain/inspectionSearch';

interface FilterButtonProps {
  options: Option<InspectionFilter>[];
  value: InspectionFilter;
  onChange(filter: InspectionFilter): void;
}

/** Replaces the row of filters where it would wrap and push the cards off the screen. */
export function FilterButton({ options, value, onChange }: FilterButtonProps) {
  const { askChoice } = useDialogs();

  async function chooseFilter(): Promise<void> {
    const filter = await askChoice({
      icon: 'funnel-outline',
      title: 'Filter',
      message: 'Choose what to show.',
      choices: options.map((option) => ({
        ...option,
        variant: option.value === value ? 'primary' : 'secondary',
      })),
    });
    if (filter !== null) onChange(filter);
  }

  return (
    <IconButton
      variant="tinted"
      icon={value === 'all' ? 'funnel-outline' : 'funnel'}
      label="Filter"
      onPress={chooseFilter}
    />
  );
}
