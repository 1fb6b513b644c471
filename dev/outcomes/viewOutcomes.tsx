import type { Services } from '@/services/services';
import type { DatePickerProps } from '@/services/views/deviceViews';

import { getDevSetting } from '../settings/devSettings';

/** A date picker that throws while rendering reaches the app's error boundary. */
export function addViewOutcomes(views: Services['views']): Services['views'] {
  function DatePicker(props: DatePickerProps) {
    if (getDevSetting('datePicker') === 'crashes') {
      throw new Error('Simulated render error, selected in the dev panel.');
    }
    return <views.DatePicker {...props} />;
  }
  return { ...views, DatePicker };
}
