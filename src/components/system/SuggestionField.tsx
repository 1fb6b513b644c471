import { useController } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Row';

import type { SystemForm } from './ReadingsFields';

interface SuggestionFieldProps {
  control: SystemForm['control'];
  name: 'tankMaterial' | 'weather';
  label: string;
  suggestions: string[];
}

/** A text field whose common values take one tap. */
export function SuggestionField({ control, name, label, suggestions }: SuggestionFieldProps) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <>
      <FormTextField control={control} name={name} label={label} placeholder="Choose or type" />
      <Row canWrap>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={value === suggestion}
            onPress={() => onChange(value === suggestion ? '' : suggestion)}
          />
        ))}
      </Row>
    </>
  );
}
