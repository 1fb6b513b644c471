import { fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './renderApp';

export const findDrawingSurface = () => screen.findByRole('img', { name: /^Drawing area/ });

/** Drags through `points`, which are fractions of a surface laid out at `size`. One point taps. */
export async function drawStroke(size, ...points) {
  const surface = await findDrawingSurface();
  fireEvent(surface, 'layout', { nativeEvent: { layout: size } });

  const [firstEvent, ...otherEvents] = points.map(([x, y]) => {
    const location = { locationX: x * size.width, locationY: y * size.height };
    const page = { pageX: location.locationX + 16, pageY: location.locationY + 120 };
    return { nativeEvent: { identifier: 1, ...location, ...page } };
  });
  fireEvent(surface, 'responderGrant', firstEvent);
  for (const event of otherEvents) fireEvent(surface, 'responderMove', event);
  fireEvent(surface, 'responderRelease');
  await flushPromises();
}
